import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { INDIAN_VOICES } from './fakes/fake-speech';
import { tapMala } from './jaap';
import { createOnboardedPlatform, launchApp } from './launch-app';
import { VARANASI } from './locations';
import { pressLabel, pressText, pressVerseAction } from './reader';
import { waitUntil } from './start-services';

const POOJA_ID = 'ganesh-pooja';
const USER_NAME = 'Sunita';
const NOTE = 'Examination';
const SEARCH_QUERY = 'dayavant';
const TOUR_TIMEOUT_MS = 120_000;

const ALLOWED_PATH_PATTERN =
  /^\/(catalog\/(index|search-index|(pooja|havan|mantra|text|festival)\/[a-z0-9-]+)|audio\/[\w.-]+\.mp3)$/;

jest.setTimeout(TOUR_TIMEOUT_MS);

async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Leaves no other screen mounted, which keeps the queries fast. */
async function openRoute(path: string) {
  if (router.canDismiss()) await act(async () => router.dismissAll());
  await act(async () => router.replace(path));
}

async function visitCalendar() {
  await pressText(/Full Panchang/);
  await screen.findByLabelText(/^Karana,/);
  await openRoute('/festival/diwali');
  await pressText(/^Clean the home/);
}

async function performSankalp({ host }) {
  const step = host.getEntity(POOJA_ID).steps.find(({ type }) => type === 'sankalp');
  await openRoute(`/pooja/${POOJA_ID}`);
  await pressLabel('Download Ganesh Pooja');
  await screen.findByLabelText('Ganesh Pooja is saved');
  await pressLabel('Start pooja');
  await pressLabel('All steps');
  await pressLabel(`Step ${step.order}: ${step.title.en}`);
  await pressText('Name and gotra');
  await typeText('Your name', USER_NAME);
  await pressText('Save');
  await screen.findByText(new RegExp(`I am ${USER_NAME}`));
  await act(async () => router.back());
  await pressText('Leave for now');
}

async function countJaap() {
  await openRoute('/counter/ganesh-mantra?goal=11');
  await tapMala(11);
}

async function readAndWriteNote({ audio }) {
  await openRoute('/reader/sankatnashan-ganesh-stotram');
  await pressVerseAction('Verse 1', 'Note');
  await typeText('Your note', NOTE);
  await pressText('Save');
  await screen.findByLabelText('Remove the bookmark from Verse 1');
  await pressVerseAction('Verse 1', 'Listen');
  await waitUntil(() => String(audio.currentInput).includes('sankatnashan'));
}

async function searchVerse() {
  await openRoute('/search');
  await typeText('Search poojas, mantras and texts', SEARCH_QUERY);
  await screen.findByText(/^Ekdant dayavant/);
}

async function exportBackup({ sharing }) {
  await openRoute('/settings');
  await pressLabel('Backup');
  await pressText('Export a backup');
  await waitUntil(() => sharing.sharedFiles.length > 0);
}

test('a full tour sends only GETs of catalog and audio paths, with no query, cookie or body', async () => {
  const platform = createOnboardedPlatform();
  const { audio, catalogUrl, clock, files, host, speech } = platform;
  // Indexing the whole catalog for search takes seconds under Jest.
  host.publishIndex((index) => {
    index.items = index.items.filter(
      ({ id, kind, deity }) => deity === 'ganesha' || kind === 'mantra' || id === 'diwali',
    );
  });
  speech.voices = INDIAN_VOICES;
  const fetchSpy = jest.spyOn(platform, 'fetch');
  const downloadSpy = jest.spyOn(files, 'download');
  const globalFetchSpy = jest.spyOn(globalThis, 'fetch');

  await launchApp(platform);
  await visitCalendar();
  await performSankalp(platform);
  await countJaap();
  await readAndWriteNote(platform);
  await searchVerse();
  await exportBackup(platform);
  // Starts the delayed refresh of the bundled items.
  await act(async () => clock.advanceTime(5000));
  await waitUntil(() => host.listRequestedPaths().includes('/catalog/festival/diwali'));

  // The audio player requests a streamed clip itself, so the host does not record that one.
  const streamedUrls = audio.audibleInputs.map(String).filter((input) => input.startsWith('http'));
  const requestedUrls = [...fetchSpy.mock.calls, ...downloadSpy.mock.calls].map(([url]) => url);
  expect(streamedUrls).not.toEqual([]);
  for (const url of [...requestedUrls, ...streamedUrls]) {
    expect(url.replace(catalogUrl, '')).toMatch(ALLOWED_PATH_PATTERN);
  }
  for (const [, options] of fetchSpy.mock.calls) {
    expect(options).toEqual({ credentials: 'omit', signal: expect.anything() });
  }
  for (const { method, path, headers, body } of host.requests) {
    expect(path).toMatch(ALLOWED_PATH_PATTERN);
    expect({ method, body }).toEqual({ method: 'GET', body: '' });
    expect(headers).not.toHaveProperty('cookie');
  }
  expect(globalFetchSpy).not.toHaveBeenCalled();
  expect(JSON.stringify(host.requests)).not.toMatch(
    new RegExp([USER_NAME, NOTE, SEARCH_QUERY, VARANASI.cityName.en].join('|'), 'i'),
  );
  expect(speech.spokenTexts.join()).not.toContain(USER_NAME);
});

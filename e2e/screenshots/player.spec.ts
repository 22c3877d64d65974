import { expect, type Page } from '@playwright/test';

import type { Pooja } from '@/catalog/types';
import { TORONTO } from '@test/locations';

import { captureScreens } from '../support/capture-screens';
import { fetchRite, skipClip } from '../support/player';

const SYLLABLES_PATTERN = /^[a-z]+(-[a-z]+)+/;
/** The sankalp's script control labels each option with a sample of its script. */
const SCRIPT_SAMPLE_PATTERN = /^Abc$/;

function createPlayerDriver(page: Page, t: (key: string, values?: object) => string, rite: Pooja) {
  async function pressButton(key: string) {
    // The last match is the one in an open sheet.
    const buttons = page.getByRole('button', { name: t(key), exact: true });
    await buttons.last().click();
  }

  async function selectStep(stepId: string) {
    const stepNumber = rite.steps.find(({ id }) => id === stepId).order;
    const name = t('player:stepList.step', { stepNumber, title: '' });
    await pressButton('player:stepList.title');
    await expect(page.getByRole('heading', { name: t('player:stepList.title') })).toBeInViewport();
    await page.getByRole('button', { name }).click();
    await page.getByRole('button', { name }).waitFor({ state: 'detached' });
  }

  return { pressButton, selectStep };
}

captureScreens('pooja player', async ({ page, t, openPath, saveScreenshot }) => {
  const rite = await fetchRite(page, 'pooja', 'ganesh-pooja');
  const { pressButton, selectStep } = createPlayerDriver(page, t, rite);
  const settings = { userName: 'सुनीता', grammaticalGender: 'feminine' } as const;

  await openPath('/player/ganesh-pooja', { settings, time: null });
  await skipClip(page);
  await saveScreenshot('player-01-waiting');

  await selectStep('meditate-on-ganesha');
  await saveScreenshot('player-02-instruction');
  await skipClip(page);
  await saveScreenshot('player-03-mantra');

  await pressButton('scripture:pronunciation.title');
  await saveScreenshot('player-04-pronunciation', { expectedLatinPattern: SYLLABLES_PATTERN });
  await pressButton('common:close');

  await pressButton('player:stepList.title');
  await saveScreenshot('player-05-steps');
  await pressButton('common:close');

  await selectStep('sankalp');
  await skipClip(page);
  await skipClip(page);
  await saveScreenshot('player-06-sankalp', { expectedLatinPattern: SCRIPT_SAMPLE_PATTERN });

  await pressButton('player:voiceAndPace');
  await saveScreenshot('player-07-voice', { expectedLatinPattern: SCRIPT_SAMPLE_PATTERN });
  await pressButton('common:close');

  await selectStep('sing-aarti');
  await skipClip(page);
  await saveScreenshot('player-08-aarti');

  await selectStep('share-prasad');
  await page.locator('audio').dispatchEvent('error', { bubbles: false });
  await saveScreenshot('player-09-audio-failed');

  await pressButton('player:finish');
  await page.getByText(t('player:completion.streak'), { exact: true }).waitFor();
  await saveScreenshot('player-10-complete');
});

captureScreens('havan player', async ({ page, t, openPath, saveScreenshot }) => {
  const rite = await fetchRite(page, 'havan', 'sankalp-havan');
  const { pressButton, selectStep } = createPlayerDriver(page, t, rite);

  await openPath('/player/sankalp-havan', { time: null });
  await selectStep('fire-safety');
  await saveScreenshot('player-11-havan-safety');

  await selectStep('ghee-ahutis');
  await saveScreenshot('player-12-ahuti-instruction');

  await selectStep('main-ahutis');
  for (let offered = 0; offered < 7; offered += 1) {
    const name = t('player:ahuti.counterLabel', { offered, target: 11 });
    await page.getByRole('button', { name }).click();
  }
  await skipClip(page);
  await saveScreenshot('player-13-ahuti-counter');

  await pressButton('player:next');
  await saveScreenshot('player-14-ahutis-remain');
  await pressButton('player:skipAhutis.cancel');

  await pressButton('common:close');
  await saveScreenshot('player-15-leave');
  await pressButton('player:leave.cancel');

  await selectStep('purna-ahuti');
  await page
    .getByRole('button', { name: t('player:ahuti.counterLabel', { offered: 0, target: 1 }) })
    .click();
  await skipClip(page);
  await saveScreenshot('player-23-purna-ahuti-offered');

  await selectStep('shanti-path');
  await skipClip(page);
  await skipClip(page);
  await page.waitForFunction(() => document.querySelector('audio').currentTime > 2);
  await saveScreenshot('player-16-countdown');

  await pressButton('player:finish');
  await page.getByText(t('player:completion.streak'), { exact: true }).waitFor();
  await saveScreenshot('player-17-havan-complete');
});

captureScreens('player texts and profile', async ({ page, t, openPath, saveScreenshot }) => {
  const rite = await fetchRite(page, 'pooja', 'wednesday-ganesha');
  const { selectStep } = createPlayerDriver(page, t, rite);
  const findTextStepId = (id: string) => rite.steps.find(({ textId }) => textId === id).id;
  await page.route('**/catalog/text/ganesh-aarti', (route) => route.abort());

  await openPath('/player/wednesday-ganesha', { time: null });
  await selectStep(findTextStepId('wednesday-vrat-katha'));
  await skipClip(page);
  await saveScreenshot('player-18-katha');

  await selectStep(findTextStepId('ganesh-aarti'));
  await skipClip(page);
  await page.getByText(t('player:hints.countdown')).waitFor();
  await page.getByText(t('player:textFailed.detail')).scrollIntoViewIfNeeded();
  await saveScreenshot('player-19-text-failed');

  await page.goto('/sankalp-profile');
  await page.getByRole('textbox', { name: t('sankalp:profile.name') }).fill('सुनीता');
  await page.getByRole('radio', { name: t('sankalp:profile.wordings.feminine') }).click();
  await saveScreenshot('player-20-name-and-gotra');

  await page.getByRole('button', { name: `${t('sankalp:profile.gotra')}:` }).click();
  await saveScreenshot('player-21-gotra-list');

  await openPath('/player/tuesday-hanuman', { time: '2027-10-26T15:00:00+05:30' });
  await skipClip(page);
  await saveScreenshot('player-22-rahu-kaal');
});

captureScreens('player with a failing database', async ({ page, t, openPath, saveScreenshot }) => {
  const rite = await fetchRite(page, 'pooja', 'ganesh-pooja');
  const { pressButton, selectStep } = createPlayerDriver(page, t, rite);

  await openPath('/player/ganesh-pooja', { time: null });
  await skipClip(page);
  // The preview's SQLite runs in a worker, so this fails every later statement.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('database or disk is full');
    };
  });
  await selectStep('share-prasad');
  await page.getByText(t('player:saveFailed.title')).waitFor();
  await saveScreenshot('player-24-save-failed');

  await pressButton('player:finish');
  await page.getByText(t('player:completion.title.pooja')).waitFor();
  await saveScreenshot('player-25-completion-save-failed');
});

captureScreens('moonrise step', async ({ page, t, openPath, saveScreenshot }) => {
  const rite = await fetchRite(page, 'pooja', 'karwa-chauth-pooja');

  await openPath('/player/karwa-chauth-pooja', {
    settings: { location: TORONTO },
    time: '2027-10-18T19:20:00-04:00',
  });
  await createPlayerDriver(page, t, rite).selectStep('wait-for-moon');
  await expect(page.getByText(/7:59/).last()).toBeInViewport();
  await saveScreenshot('player-moonrise');
});

import { createAppServices } from '@/shell/create-app-services';
import { startServices, type TestServices } from '@test/start-services';

import { listTemporaryFiles, startFaultScenario } from './fault-scenario';

const TEXT_ID = 'ganesh-aarti';

/** Each pattern matches the method name and arguments of the first platform call that never runs. */
const STAGES = [
  { stage: 'before the text arrives', callPattern: /^fetch .*\/text\//, hasText: false },
  {
    stage: 'while its text is written',
    callPattern: /^run INSERT INTO stored_chapters/,
    hasText: false,
  },
  {
    stage: 'while its clip paths are written',
    callPattern: /^run REPLACE INTO downloads.*mp3/s,
    hasText: true,
  },
  { stage: 'before the first clip', callPattern: /^download/, hasText: true },
  { stage: 'before a clip is verified', callPattern: /^getMd5/, hasText: true },
  { stage: 'before a clip is renamed', callPattern: /^move .*aarti\.1\.5/, hasText: true },
  { stage: 'in the last transaction', callPattern: /^run .*"state":"done"/s, hasText: true },
];

/** Runs a command in a new process that dies at `callPattern`, then starts the app offline. */
async function runUntilKilled(
  previousServices: TestServices,
  commandName: 'enqueueDownload' | 'updateDownload',
  callPattern: RegExp,
): Promise<TestServices> {
  const { platform, settingsStore } = previousServices;
  await previousServices.dispose();
  const startedCalls: unknown[] = [];
  let isKilled = false;
  let reportKill: () => void;
  const kill = new Promise<void>((resolve) => (reportKill = resolve));

  function interceptCalls(service: object, methodNames: string[]) {
    const interceptCall = (methodName: string, parameters: unknown[]) => {
      isKilled ||= callPattern.test(`${methodName} ${parameters.join(' ')}`);
      if (isKilled) return new Promise(() => reportKill());
      startedCalls.push(service[methodName](...parameters));
      return startedCalls.at(-1);
    };
    const methods = methodNames.map((name) => [
      name,
      (...parameters: unknown[]) => interceptCall(name, parameters),
    ]);
    return { ...service, ...Object.fromEntries(methods) };
  }

  const { catalog, downloads } = await createAppServices(
    {
      ...interceptCalls(platform, ['fetch']),
      files: interceptCalls(platform.files, ['download', 'getMd5', 'move', 'deleteFile']),
      network: { isOnline: async () => true, subscribe: () => () => undefined },
      database: {
        open: async () => interceptCalls(await platform.database.open(), ['execute', 'run']),
      },
    },
    settingsStore,
  );
  await catalog.refreshIndex();
  await downloads[commandName](TEXT_ID);
  await kill;
  await Promise.allSettled(startedCalls);

  platform.database.dropConnection();
  platform.clock.clearTimers();
  platform.network.setOnline(false);
  const services = await startServices(platform);
  await services.downloads.waitUntilIdle();
  return services;
}

async function expectTextWithOnlyItsClips({ platform, catalog }: TestServices, expectedText) {
  expect(await catalog.loadText(TEXT_ID)).toEqual(expectedText);
  expect(platform.files.listPaths().filter((path) => path.includes(TEXT_ID))).toEqual(
    expectedText.audioFiles.map(({ path }) => `documents${path}`).sort(),
  );
}

async function expectCompletionOnceOnline(services: TestServices) {
  const { platform, downloads } = services;
  platform.network.setOnline(true);
  await downloads.waitUntilIdle();
  expect(downloads.getStatus(TEXT_ID).state).toBe('saved');
  await expectTextWithOnlyItsClips(services, platform.host.getEntity(TEXT_ID));
}

async function startUpdateScenario() {
  const scenario = await startFaultScenario();
  await scenario.downloads.enqueueDownload(TEXT_ID);
  await scenario.downloads.waitUntilIdle();
  const oldText = scenario.host.getEntity(TEXT_ID);
  scenario.host.publishUpdate(TEXT_ID, (text) => {
    text.chapters[0].verses.forEach((verse) => (verse.original += ' ॐ'));
  });
  return { ...scenario, oldText };
}

test.each(STAGES)('a download killed $stage resumes', async ({ callPattern, hasText }) => {
  const scenario = await startFaultScenario();

  const services = await runUntilKilled(scenario.services, 'enqueueDownload', callPattern);

  expect(listTemporaryFiles(services)).toEqual([]);
  expect(services.downloads.getStatus(TEXT_ID)).toMatchObject({
    state: 'queued',
    isStored: hasText,
  });
  await expectCompletionOnceOnline(services);
  await scenario.expectNothingLost(services);
});

test.each(STAGES)('an update killed $stage keeps the old copy', async ({ callPattern }) => {
  const { oldText, ...scenario } = await startUpdateScenario();

  const services = await runUntilKilled(scenario.services, 'updateDownload', callPattern);

  expect(listTemporaryFiles(services)).toEqual([]);
  expect(await services.catalog.loadText(TEXT_ID)).toEqual(oldText);
  for (const { path } of oldText.audioFiles) {
    expect(services.downloads.resolveClipUri(path)).toBe(`file:///documents${path}`);
  }
  await expectCompletionOnceOnline(services);
  await scenario.expectNothingLost(services, scenario.host.getIndex());
});

test('an update killed before the old clips are deleted is cleaned up at launch', async () => {
  const { host, ...scenario } = await startUpdateScenario();

  const services = await runUntilKilled(scenario.services, 'updateDownload', /^deleteFile/);

  await expectTextWithOnlyItsClips(services, host.getEntity(TEXT_ID));
  await scenario.expectNothingLost(services, host.getIndex());
});

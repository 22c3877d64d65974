import {
  downloadItems,
  restartServices,
  startServices,
  waitUntil,
  type TestServices,
} from '@test/start-services';

export const SAVED_TEXT_ID = 'shiv-aarti';

/** The column list and values of one row, by table name. */
const USER_RECORDS = {
  samagri_checks: `(poojaId, checkedItemIds, updatedAt) VALUES ('ganesh-pooja', '["diya"]', 1)`,
  festival_checks: `(festivalId, year, checkedItemIds, updatedAt)
    VALUES ('diwali', 2027, '["clean"]', 1)`,
  pooja_progress: `(poojaId, stepId, completedStepIds, ahutiCounts, isExperienced, localDate,
      startedAt, updatedAt)
    VALUES ('ganesh-pooja', 'achamana', '[]', '{}', 0, '2027-10-26', 1, 1)`,
  pooja_completions: `(id, poojaId, stepsCompleted, localDate, startedAt, completedAt, updatedAt)
    VALUES ('c1', 'ganesh-pooja', 21, '2027-10-25', 1, 2, 2)`,
  jaap_sessions: `(id, mantraId, goal, count, status, activeDurationMs, localDate, startedAt,
      endedAt, updatedAt)
    VALUES ('s1', 'ganesh-mantra', 108, 216, 'completed', 9, '2027-10-25', 1, 2, 2)`,
  favourites: `(mantraId, addedAt, updatedAt) VALUES ('ganesh-mantra', 1, 1)`,
  bookmarks: `(id, textId, chapter, verse, note, createdAt, updatedAt)
    VALUES ('b1', 'ganesh-aarti', 1, 2, 'माँ की प्रिय', 1, 1)`,
  reading_progress: `(textId, chapter, verse, percent, updatedAt)
    VALUES ('ganesh-aarti', 1, 2, 40, 1)`,
  chapter_progress: `(textId, chapter, furthestVerse, updatedAt) VALUES ('ganesh-aarti', 1, 2, 1)`,
};

function readUserRecords({ database }: TestServices) {
  const tableNames = Object.keys(USER_RECORDS);
  return Promise.all(tableNames.map((tableName) => database.getAll(`SELECT * FROM ${tableName}`)));
}

export function listTemporaryFiles({ platform }: TestServices): string[] {
  return platform.files.listPaths().filter((path) => !/^\w+\/audio\/.*\.mp3$/.test(path));
}

export function waitForTemporaryFile(services: TestServices) {
  return waitUntil(() => listTemporaryFiles(services).length > 0);
}

/** Starts a phone that has one record of every type, the host's index and one download. */
export async function startFaultScenario() {
  const services = await startServices();
  for (const [tableName, rowSql] of Object.entries(USER_RECORDS)) {
    await services.database.run(`INSERT INTO ${tableName} ${rowSql}`);
  }
  await downloadItems(services, SAVED_TEXT_ID);
  const { platform, catalog, downloads } = services;
  const { host } = platform;
  const expectedRecords = await readUserRecords(services);
  const expectedText = host.getEntity(SAVED_TEXT_ID);
  const firstIndex = catalog.store.getState().publishedIndex;
  host.requests = [];

  async function expectCatalogIntact(currentServices: TestServices, expectedIndex: object) {
    const { catalog, downloads } = currentServices;
    expect(catalog.store.getState().publishedIndex).toEqual(expectedIndex);
    expect(await catalog.loadText(SAVED_TEXT_ID)).toEqual(expectedText);
    for (const { path } of expectedText.audioFiles) {
      expect(downloads.resolveClipUri(path)).toBe(`file:///documents${path}`);
    }
  }

  /** Checks the running app, then what a restart in airplane mode finds on the disk. */
  async function expectNothingLost(currentServices = services, expectedIndex = firstIndex) {
    expect(listTemporaryFiles(currentServices)).toEqual([]);
    await expectCatalogIntact(currentServices, expectedIndex);

    const restartedServices = await restartServices(currentServices, { isOnline: false });
    await restartedServices.downloads.waitUntilIdle();
    await expectCatalogIntact(restartedServices, expectedIndex);
    expect(await readUserRecords(restartedServices)).toEqual(expectedRecords);
  }

  return { services, platform, host, catalog, downloads, expectNothingLost };
}

import { startServices } from '@test/start-services';

import { listBookmarks, saveBookmark } from './bookmark-repository';

const BOOKMARK = {
  id: 'first',
  textId: 'bhagavad-gita',
  chapter: 2,
  verse: 47,
  note: '',
  createdAt: 1,
  updatedAt: 1,
};

test('a double tap creates one bookmark', async () => {
  const { database } = await startServices();

  await Promise.all(['first', 'second'].map((id) => saveBookmark(database, { ...BOOKMARK, id })));

  expect(await listBookmarks(database)).toHaveLength(1);
});

test('a second bookmark of a verse does not replace a note', async () => {
  const { database } = await startServices();
  await saveBookmark(database, { ...BOOKMARK, note: 'First note' });

  await saveBookmark(database, { ...BOOKMARK, id: 'second', note: 'Second note', createdAt: 2 });

  expect((await listBookmarks(database)).map(({ note }) => note)).toEqual([
    'Second note',
    'First note',
  ]);
});

test.each(['🙏'.repeat(500), `Papa's "favourite"; 100%\n<b>{{note}}</b>`])(
  'a note is stored unchanged (%#)',
  async (note) => {
    const { database } = await startServices();

    await saveBookmark(database, { ...BOOKMARK, note });

    expect(await listBookmarks(database)).toMatchObject([{ note }]);
  },
);

import { readBundledCatalog } from '@test/data-assets';
import { FakeRelease } from '@test/fakes/fake-release';

import { isBundledItem } from './bundled-catalog';
import { parseEntity, parseIndex } from './response-validation';

const { index, entitiesById } = readBundledCatalog();
const mantraItem = index.items.find(({ id }) => id === 'ganesh-mantra');
const mantra = entitiesById[mantraItem.id];

test('the bundled index and entities satisfy the contract', () => {
  expect(parseIndex(index)).toEqual(index);
  for (const item of index.items.filter(isBundledItem)) {
    const entity = entitiesById[item.id];
    expect(parseEntity(item, entity)).toEqual({ ...entity, version: 0 });
  }
});

test('an unknown emblem becomes Om', () => {
  const deities = [{ ...index.deities[0], emblemId: 'kartikeya' }];

  expect(parseIndex({ ...index, deities }).deities).toEqual([{ ...deities[0], emblemId: 'om' }]);
});

test.each([
  { id: 'ganesh-pooja', getOwner: (pooja) => pooja.steps[0] },
  { id: 'diwali', getOwner: (festival) => festival },
])('an unknown illustration in $id becomes the diya', ({ id, getOwner }) => {
  const release = new FakeRelease();
  release.publishUpdate(id, (entity) => (getOwner(entity).illustrationId = 'conch'));

  const entity = parseEntity(release.findItem(id), release.getEntity(id));

  expect(getOwner(entity).illustrationId).toBe('diya');
});

test('an entity without a required field is refused', () => {
  expect(() => parseEntity(mantraItem, { ...mantra, original: undefined })).toThrow('original');
});

test('an entity with another id is refused', () => {
  expect(() => parseEntity(mantraItem, { ...mantra, id: 'ram-mantra' })).toThrow('ram-mantra');
});

test.each(['/audio/..', '/audio/a/b.mp3', 'clip.mp3'])('the clip path %s is refused', (path) => {
  const audioFiles = [{ path, bytes: 1, md5: '', durationMs: 1, audioSource: 'espeak' }];

  expect(() => parseEntity(mantraItem, { ...mantra, audioFiles })).toThrow('invalid clip path');
});

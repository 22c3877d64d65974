import { ReadableStream } from 'node:stream/web';

import { readBundledCatalog } from '@test/data-assets';
import { FakeClock } from '@test/fakes/fake-clock';

import { requestIndex } from './catalog-client';

const { items, deities } = readBundledCatalog().index;
const INDEX = { version: 7, items: items.slice(0, 1), deities: deities.slice(0, 1) };

/** Serves INDEX in chunks of 7 bytes, which split Devanagari characters. */
function requestChunkedIndex(chunkIntervalMs: number) {
  const clock = new FakeClock();
  const bytes = Buffer.from(JSON.stringify(INDEX));
  let offset = 0;
  const fetch = jest.fn(async (_url, { signal }) => {
    async function readChunk() {
      clock.advanceTime(chunkIntervalMs);
      if (signal.aborted) throw new Error('aborted');
      const value = bytes.subarray(offset, (offset += 7));
      return { done: value.length === 0, value };
    }
    return {
      status: 200,
      body: { getReader: () => ({ read: readChunk, cancel: async () => undefined }) },
    };
  });
  const platform = { catalogUrl: 'https://catalog.test', clock, fetch };
  return { fetch, result: requestIndex(platform, new AbortController().signal) };
}

test('a slow response arrives whole while each chunk takes under 10 s', async () => {
  await expect(requestChunkedIndex(9_999).result).resolves.toEqual(INDEX);
});

test('a response is aborted after 10 s without a chunk', async () => {
  await expect(requestChunkedIndex(10_000).result).rejects.toThrow('aborted');
});

test('a body that neither ends nor observes the signal times out too', async () => {
  const clock = new FakeClock();
  const body = new ReadableStream({ pull: () => clock.advanceTime(10_000) }, { highWaterMark: 0 });
  const fetchStalledBody = async () => ({ status: 200, body });
  const platform = { catalogUrl: 'https://catalog.test', clock, fetch: fetchStalledBody };

  await expect(requestIndex(platform, new AbortController().signal)).rejects.toThrow('JSON');
});

test('a request has no credentials, method, headers or body', async () => {
  const { fetch, result } = requestChunkedIndex(0);
  await result;

  expect(fetch.mock.calls).toEqual([
    ['https://catalog.test/catalog/index', { credentials: 'omit', signal: expect.anything() }],
  ]);
});

import type { PlatformServices } from '@/platform/platform-services';

import { parseEntity, parseIndex, parseSearchDocuments } from './response-validation';
import { runWithStallTimeout } from './stall-timeout';
import type { IndexItem } from './types';

type HttpPlatform = Pick<PlatformServices, 'catalogUrl' | 'clock' | 'fetch'>;

function fetchJson(platform: HttpPlatform, path: string, signal: AbortSignal): Promise<unknown> {
  return runWithStallTimeout(platform.clock, signal, async (transferSignal, reportProgress) => {
    const { status, body } = await platform.fetch(`${platform.catalogUrl}${path}`, {
      signal: transferSignal,
      credentials: 'omit',
    });
    if (status !== 200 || !body) throw new Error(`GET ${path} returned status ${status}`);

    const reader = body.getReader();
    // If the connection drops before the first read, expo/fetch on iOS neither ends the stream nor
    // observes the signal any longer. Cancelling the reader settles the pending read.
    transferSignal.addEventListener('abort', () => void reader.cancel().catch(() => undefined));
    const decoder = new TextDecoder();
    const parts: string[] = [];
    for (;;) {
      reportProgress();
      const { done, value } = await reader.read();
      // An interrupted body can end without an error, so only parsing detects it.
      if (done) return JSON.parse(parts.join(''));
      parts.push(decoder.decode(value, { stream: true }));
    }
  });
}

export async function requestIndex(platform: HttpPlatform, signal: AbortSignal) {
  return parseIndex(await fetchJson(platform, '/catalog/index', signal));
}

export async function requestSearchDocuments(platform: HttpPlatform, signal: AbortSignal) {
  return parseSearchDocuments(await fetchJson(platform, '/catalog/search-index', signal));
}

export async function requestEntity(platform: HttpPlatform, item: IndexItem, signal: AbortSignal) {
  const path = `/catalog/${item.kind}/${encodeURIComponent(item.id)}`;
  return parseEntity(item, await fetchJson(platform, path, signal));
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';

import type { FetchFunction } from '@/platform/platform-services';

import type { FakeNetwork } from './fake-device';
import { FakeRelease } from './fake-release';
import { createClipBody } from './synthetic-audio';

/** The origin that the app sees. It is never resolved: `fetch` maps it to the loopback server. */
export const CATALOG_URL = 'https://catalog.test';

const getFirstHalf = (body: Buffer) => body.subarray(0, Math.floor(body.length / 2));

const FAULTS = {
  /** Sends nothing. */
  hang: () => undefined,
  /** Sends half of the body, then nothing. */
  stall: (response, body) => response.write(getFirstHalf(body)),
  serverError: (response) => response.writeHead(500).end('internal server error'),
  captivePortal: (response) => response.end('<!doctype html><title>Sign in to Wi-Fi</title>'),
  /** Ends without an error, as an interrupted body does on Android. */
  truncatedBody: (response, body) => response.end(getFirstHalf(body)),
  /** Keeps the length. */
  corruptBody: (response, body) => response.end(Buffer.from(body).reverse()),
} satisfies Record<string, (response: ServerResponse, body: Buffer) => unknown>;

export type HostFault = keyof typeof FAULTS;

export interface RecordedRequest {
  method: string;
  /** Includes any query. */
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

// One server serves a whole test file. The first path segment selects a platform's host.
const hostsById = new Map<string, FakeCatalogHost>();
const server = createServer((request, response) => {
  const [, hostId, path] = /^\/([^/]+)(.*)$/.exec(request.url) ?? [];
  const host = hostsById.get(hostId);
  if (!host) return response.writeHead(404).end();
  let body = '';
  request.on('data', (chunk) => (body += chunk));
  request.on('end', () => host.handleRequest(request, path, body, response));
});
const serverListening = once(server.listen(0, '127.0.0.1').unref(), 'listening');

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

export class FakeCatalogHost extends FakeRelease {
  requests: RecordedRequest[] = [];
  private readonly id = randomUUID();
  private readonly network: FakeNetwork;
  private faults: { pathPattern: RegExp; fault: HostFault }[] = [];
  /** Each hanging or stalled response, with the bytes that it has not sent. */
  private readonly unsentBodies = new Map<ServerResponse, Buffer>();

  constructor(network: FakeNetwork) {
    super();
    this.network = network;
    hostsById.set(this.id, this);
    network.subscribe((isOnline) => isOnline || this.dropConnections());
  }

  fetch: FetchFunction = async (url, options) => {
    if (!url.startsWith(`${CATALOG_URL}/`)) throw new Error(`${url} is not on the catalog host`);
    await serverListening;
    if (!this.network.isConnected || !server.listening) throw new Error('Network request failed');
    const { port } = server.address() as AddressInfo;
    const loopbackUrl = url.replace(CATALOG_URL, `http://127.0.0.1:${port}/${this.id}`);
    return globalThis.nodeFetch(loopbackUrl, options);
  };

  /** Applies to later requests. The newest matching fault wins. */
  setFault(fault: HostFault, pathPattern = /./) {
    this.faults.unshift({ pathPattern, fault });
  }

  /** Also completes the responses that hang or have stalled. */
  clearFaults() {
    this.faults = [];
    this.unsentBodies.forEach((body, response) => response.end(body));
    this.unsentBodies.clear();
  }

  dropConnections() {
    this.unsentBodies.forEach((_, response) => response.destroy());
    this.unsentBodies.clear();
  }

  listRequestedPaths(pathPattern = /./): string[] {
    return this.requests.map(({ path }) => path).filter((path) => pathPattern.test(path));
  }

  handleRequest(request: IncomingMessage, path: string, body: string, response: ServerResponse) {
    if (!this.network.isConnected) return response.destroy();
    this.requests.push({ method: request.method, path, headers: request.headers, body });
    const responseBody = this.createResponseBody(path);
    if (!responseBody) return response.writeHead(404).end('not found');
    const fault = this.faults.find(({ pathPattern }) => pathPattern.test(path))?.fault;
    if (!fault) return response.end(responseBody);

    FAULTS[fault](response, responseBody);
    const sentBytes = fault === 'stall' ? getFirstHalf(responseBody).length : 0;
    if (!response.writableEnded) this.unsentBodies.set(response, responseBody.subarray(sentBytes));
  }

  private createResponseBody(path: string): Buffer | null {
    const encodeJson = (value: unknown) => Buffer.from(JSON.stringify(value));
    if (path.startsWith('/audio/')) return createClipBody(path);
    if (path === '/catalog/index') return encodeJson(this.getIndex());
    if (path === '/catalog/search-index') return encodeJson(this.getSearchDocuments());
    const item = this.getIndex().items.find(({ kind, id }) => path === `/catalog/${kind}/${id}`);
    return item ? encodeJson(this.getEntity(item.id)) : null;
  }
}

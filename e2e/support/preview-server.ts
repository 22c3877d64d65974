import { createServer, request as sendRequest, type Server } from 'node:http';

import sirv from 'sirv';

const CATALOG_PATH_PATTERN = /^\/(catalog\/|audio\/|healthz$)/;

/** Serves an exported preview, and forwards the API's paths to the catalog host on loopback. */
export function createPreviewServer(exportDirectory: string, catalogPort: number): Server {
  const serveFile = sirv(exportDirectory, { single: true });
  return createServer((request, response) => {
    const { url: path = '/', method, headers } = request;
    if (!CATALOG_PATH_PATTERN.test(path)) return serveFile(request, response);
    sendRequest({ host: '127.0.0.1', port: catalogPort, path, method, headers }, (upstream) => {
      upstream.pipe(response.writeHead(upstream.statusCode ?? 502, upstream.headers));
    })
      .on('error', () => response.destroy())
      .end();
  });
}

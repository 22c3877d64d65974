import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

import { expect, test as baseTest } from '@playwright/test';

import { CATALOG_BINARY } from '../../scripts/catalog-command';
import { getE2eDatabaseUrl, PREVIEW_DIRECTORY } from './environment';
import { createPreviewServer } from './preview-server';

interface StoppableHost {
  /** Serves the preview, which stands in for the installed app, also after `stopHost`. */
  previewUrl: string;
  /** Resolves once the `catalog serve` process has exited. */
  stopHost(): Promise<void>;
}

interface HostFixtures {
  /** Overrides the host's environment variables, such as DATABASE_URL. */
  catalogEnvironment: NodeJS.ProcessEnv;
  stoppableHost: StoppableHost;
}

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

/** Adds a catalog host that belongs to one test, so that stopping it affects no other. */
export const test = baseTest.extend<HostFixtures>({
  catalogEnvironment: {},

  async stoppableHost({ request, catalogEnvironment }, runTest) {
    const catalogPort = await findFreePort();
    const hostProcess = spawn(CATALOG_BINARY, ['serve'], {
      stdio: 'inherit',
      env: {
        ...process.env,
        DATABASE_URL: getE2eDatabaseUrl(),
        ...catalogEnvironment,
        LISTEN_ADDRESS: `127.0.0.1:${catalogPort}`,
      },
    });
    const hostExit = once(hostProcess, 'exit');
    async function stopHost() {
      hostProcess.kill('SIGKILL');
      await hostExit;
    }

    let previewServer: Server | undefined;
    try {
      previewServer = createPreviewServer(PREVIEW_DIRECTORY, catalogPort);
      const previewUrl = `http://127.0.0.1:${await listenOnFreePort(previewServer)}`;
      const assertHealthy = async () => expect(await request.get(`${previewUrl}/healthz`)).toBeOK();
      await expect(assertHealthy).toPass({ timeout: 30_000 });
      await runTest({ previewUrl, stopHost });
    } finally {
      previewServer?.close();
      await stopHost();
    }
  },
});

// Publishes the catalog to a database of its own, then serves it with an export of the preview.
import { spawn } from 'node:child_process';

import { CATALOG_BINARY, publishCatalog, runCommand } from '../../scripts/catalog-command';
import { getE2eDatabaseUrl, PREVIEW_DIRECTORY } from './environment';
import { createPreviewServer } from './preview-server';

const CATALOG_PORT = 8090;
const PREVIEW_PORT = 8091;

process.env.DATABASE_URL = getE2eDatabaseUrl();

publishCatalog();
runCommand('npm', ['run', 'export', '--workspace', 'dev/preview']);

spawn(CATALOG_BINARY, ['serve'], {
  stdio: 'inherit',
  env: { ...process.env, LISTEN_ADDRESS: `127.0.0.1:${CATALOG_PORT}` },
}).on('exit', (exitCode) => process.exit(exitCode));
createPreviewServer(PREVIEW_DIRECTORY, CATALOG_PORT).listen(PREVIEW_PORT, '127.0.0.1');

// Publishes the catalog, then runs its host beside Expo. With --preview, Expo serves the browser preview.
import { spawn } from 'node:child_process';

import { CATALOG_BINARY, publishCatalog } from './catalog-command';
import { findProgram } from './find-program';

const REQUIRED_PROGRAMS = ['go', 'espeak-ng', 'lame'];
const DEFAULT_CATALOG_PORT = '8080';
const EXPO_CLI = require.resolve('expo/bin/cli');

function startExpo(args: string[]) {
  const expoArgs = [EXPO_CLI, 'start', ...args.filter((arg) => arg !== '--preview')];
  const catalogPort = process.env.LISTEN_ADDRESS?.split(':').at(-1) || DEFAULT_CATALOG_PORT;

  // Expo keeps the terminal, for its QR code and its keyboard commands.
  if (!args.includes('--preview')) {
    if (catalogPort !== DEFAULT_CATALOG_PORT && !process.env.EXPO_PUBLIC_CATALOG_URL) {
      console.warn(
        `The app expects the host on port ${DEFAULT_CATALOG_PORT}, but LISTEN_ADDRESS has port ${catalogPort}. Set EXPO_PUBLIC_CATALOG_URL.`,
      );
    }
    return spawn(process.execPath, expoArgs, { stdio: 'inherit' });
  }
  return spawn(process.execPath, [...expoArgs, '--web'], {
    stdio: 'inherit',
    cwd: 'dev/preview',
    env: { EXPO_PUBLIC_CATALOG_URL: `http://localhost:${catalogPort}`, ...process.env },
  });
}

const missingPrograms = REQUIRED_PROGRAMS.filter((name) => !findProgram(name));
if (missingPrograms.length > 0) {
  console.error(`Not found on PATH: ${missingPrograms.join(', ')}. Install, then run this again.`);
  process.exit(1);
}

publishCatalog();

const childProcesses = [
  spawn(CATALOG_BINARY, ['serve'], { stdio: ['ignore', 'inherit', 'inherit'] }),
  startExpo(process.argv.slice(2)),
];
const stopChildProcesses = () => childProcesses.forEach((child) => child.kill('SIGTERM'));

process.on('SIGINT', stopChildProcesses).on('SIGTERM', stopChildProcesses);
for (const child of childProcesses) {
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildProcesses();
  });
}

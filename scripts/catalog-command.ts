import { spawnSync } from 'node:child_process';

export const CATALOG_BINARY = 'build/bin/catalog';

/** On failure the program has printed its own message, so this exits without a stack trace. */
export function runCommand(program: string, args: string[]) {
  const { status, error } = spawnSync(program, args, { stdio: 'inherit' });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Builds the server, then creates, migrates and fills the database that DATABASE_URL names. */
export function publishCatalog() {
  runCommand('npm', ['run', '--silent', 'build:server']);
  runCommand(CATALOG_BINARY, ['migrate', '--create-database']);
  runCommand(CATALOG_BINARY, ['publish']);
}

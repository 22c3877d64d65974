import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Returns the full path of the program `name` on PATH. */
export function findProgram(name: string): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  return directories.map((directory) => join(directory, name)).find((path) => existsSync(path));
}

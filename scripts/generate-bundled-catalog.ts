import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { parse as parseYaml } from 'yaml';

import { BUNDLE_NAMES, getBundleName } from '@/catalog/bundled-catalog';
import type { CatalogIndex } from '@/catalog/types';

const EXPORT_DIRECTORY = 'build/catalog';
const OUTPUT_DIRECTORY = 'assets/catalog';

function readExportedDocument(name: string): unknown {
  return JSON.parse(readFileSync(`${EXPORT_DIRECTORY}/${name}.json`, 'utf8'));
}

function writeBundle(name: string, value: unknown) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.gen.json`, `${JSON.stringify(value)}\n`);
}

/** Copies the index and the bundled entities out of an existing export, and lists the editions. */
export function writeBundledCatalog() {
  const index = readExportedDocument('index') as CatalogIndex;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeBundle('index', index);
  writeBundle('editions', parseYaml(readFileSync('content/editions.yaml', 'utf8')));
  for (const bundleName of BUNDLE_NAMES) {
    const entries = index.items
      .filter((item) => getBundleName(item) === bundleName)
      .map(({ id, kind }) => [id, readExportedDocument(`${kind}/${id}`)]);
    writeBundle(bundleName, Object.fromEntries(entries));
  }
}

/** Exports content/, and writes the part that works on a first launch with no network. */
export function generateBundledCatalog() {
  execFileSync('npm', ['run', 'catalog', '--', 'export', '--output-directory', EXPORT_DIRECTORY], {
    stdio: 'inherit',
  });
  writeBundledCatalog();
}

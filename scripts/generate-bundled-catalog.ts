import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { parse as parseYaml } from 'yaml';

import { isBundledItem, type BundledCatalog } from '@/catalog/bundled-catalog';
import type { CatalogIndex } from '@/catalog/types';

const EXPORT_DIRECTORY = 'build/catalog';
const OUTPUT_DIRECTORY = 'assets/data';

function readExportedDocument(name: string): unknown {
  return JSON.parse(readFileSync(`${EXPORT_DIRECTORY}/${name}.json`, 'utf8'));
}

function readBundledCatalog(): BundledCatalog {
  const index = readExportedDocument('index') as CatalogIndex;
  const entries = index.items
    .filter(isBundledItem)
    .map(({ id, kind }) => [id, readExportedDocument(`${kind}/${id}`)]);
  return { index, entitiesById: Object.fromEntries(entries) };
}

function writeJson(fileName: string, value: unknown) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, `${JSON.stringify(value)}\n`);
}

/** Exports content/, and writes the list of editions and the part that needs no network. */
export function generateBundledCatalog() {
  execFileSync('npm', ['run', 'catalog', '--', 'export', '--output-directory', EXPORT_DIRECTORY], {
    stdio: 'inherit',
  });
  writeJson('catalog.gen.txt', readBundledCatalog());
  writeJson('editions.gen.json', parseYaml(readFileSync('content/editions.yaml', 'utf8')));
}

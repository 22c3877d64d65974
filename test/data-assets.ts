import { readFileSync } from 'node:fs';

import type { BundledCatalog } from '@/catalog/bundled-catalog';
import type { DataAssetName } from '@/platform/platform-services';

export function readDataAsset(name: DataAssetName): string {
  return readFileSync(`assets/data/${name}.gen.txt`, 'utf8');
}

export function readBundledCatalog(): BundledCatalog {
  return JSON.parse(readDataAsset('catalog'));
}

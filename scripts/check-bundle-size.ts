// Checks the output of `npm run export` against the app's size limits.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = 'build/export';
const DATA_ASSET_EXTENSION = 'txt';
const MAX_BUNDLE_MEGABYTES = 7;
const MAX_MEDIA_MEGABYTES = 4;
const MAX_DATA_MEGABYTES = 1.5;

interface ExportedFile {
  path: string;
  ext?: string;
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: ExportedFile[] }>;
}

function checkSize(label: string, files: ExportedFile[], maxMegabytes: number) {
  const paths = new Set(files.map(({ path }) => join(EXPORT_DIRECTORY, path)));
  const megabytes = [...paths].reduce((total, path) => total + statSync(path).size, 0) / 1e6;
  console.log(`${label}: ${megabytes.toFixed(2)} MB (limit ${maxMegabytes} MB)`);
  if (megabytes > maxMegabytes) process.exitCode = 1;
}

const metadata: ExportMetadata = JSON.parse(
  readFileSync(join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
);
for (const [platform, { bundle, assets }] of Object.entries(metadata.fileMetadata)) {
  const dataAssets = assets.filter(({ ext }) => ext === DATA_ASSET_EXTENSION);
  const mediaAssets = assets.filter(({ ext }) => ext !== DATA_ASSET_EXTENSION);
  checkSize(`${platform} bundle`, [{ path: bundle }], MAX_BUNDLE_MEGABYTES);
  checkSize(`${platform} fonts, images and sounds`, mediaAssets, MAX_MEDIA_MEGABYTES);
  checkSize(`${platform} data`, dataAssets, MAX_DATA_MEGABYTES);
}

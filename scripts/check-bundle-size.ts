// Checks the output of `npm run export` against the app's size limits. That export moves Hermes's
// debug information into source maps, as a release build does.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = 'build/export';
const MAX_BUNDLE_MEGABYTES = 7;
const MAX_ASSET_MEGABYTES = 4;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function checkSize(label: string, paths: string[], maxMegabytes: number) {
  const sizes = [...new Set(paths)].map((path) => statSync(join(EXPORT_DIRECTORY, path)).size);
  const megabytes = sizes.reduce((total, size) => total + size, 0) / 1e6;
  console.log(`${label}: ${megabytes.toFixed(2)} MB (limit ${maxMegabytes} MB)`);
  if (megabytes > maxMegabytes) process.exitCode = 1;
}

const metadata: ExportMetadata = JSON.parse(
  readFileSync(join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
);
for (const [platform, { bundle, assets }] of Object.entries(metadata.fileMetadata)) {
  const assetPaths = assets.map((asset) => asset.path);
  checkSize(`${platform} bundle`, [bundle], MAX_BUNDLE_MEGABYTES);
  checkSize(`${platform} assets`, assetPaths, MAX_ASSET_MEGABYTES);
}

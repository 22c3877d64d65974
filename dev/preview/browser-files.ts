import { md5 } from '@noble/hashes/legacy';
import { bytesToHex } from '@noble/hashes/utils';

import { resolveDataAssetUri } from '@/platform/native/data-assets';
import type { DataAssetName, FileService, PickedFile } from '@/platform/platform-services';

const readBytes = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { bytes: file.size, readBytes: () => readBytes(file) } : null);
    });
    input.click();
  });
}

async function fetchDataAsset(name: DataAssetName): Promise<string> {
  const response = await fetch(await resolveDataAssetUri(name));
  return response.text();
}

/** Files persist in the Cache API, and are mirrored in memory for the synchronous operations. */
export async function createBrowserFiles(): Promise<FileService> {
  // Fetched in advance, since a phone reads them without a network.
  const dataAssets = {
    catalog: fetchDataAsset('catalog').catch(() => null),
    cities: fetchDataAsset('cities').catch(() => null),
  };
  const cache = await caches.open('files');
  const filesByPath = new Map<string, { blob: Blob; uri: string }>();
  const listEntries = (directory: string) =>
    [...filesByPath].filter(([path]) => path.startsWith(`${directory}/`));

  function registerBlob(path: string, blob: Blob) {
    filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writeBlob(path: string, blob: Blob) {
    await cache.put(`/${path}`, new Response(blob));
    registerBlob(path, blob);
  }

  async function deleteFile(path: string) {
    filesByPath.delete(path);
    await cache.delete(`/${path}`);
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) registerBlob(new URL(request.url).pathname.slice(1), await response.blob());
  }

  return {
    getUri: (path) => filesByPath.get(path)?.uri ?? '',
    hasFile: (path) => filesByPath.has(path),
    readDataAsset: async (name) => (await dataAssets[name]) ?? fetchDataAsset(name),
    async getMd5(path) {
      const file = filesByPath.get(path);
      return file ? bytesToHex(md5(await readBytes(file.blob))) : null;
    },
    listFiles: async (directory) =>
      listEntries(directory).map(([path, { blob }]) => ({
        name: path.slice(directory.length + 1),
        bytes: blob.size,
      })),
    summarizeDirectory: async (directory) => ({
      fileNames: listEntries(directory).map(([path]) => path.slice(directory.length + 1)),
      totalBytes: listEntries(directory).reduce((total, [, { blob }]) => total + blob.size, 0),
    }),
    getFreeBytes: () => null,
    async download(url, path, { signal, onProgress }) {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      const blob = await response.blob();
      onProgress(blob.size);
      await writeBlob(path, blob);
    },
    async move(sourcePath, destinationPath) {
      const file = filesByPath.get(sourcePath);
      if (!file) throw new Error(`sourcePath ${sourcePath} does not exist`);
      await writeBlob(destinationPath, file.blob);
      await deleteFile(sourcePath);
    },
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    writeBase64: async (path, base64) =>
      writeBlob(path, await (await fetch(`data:;base64,${base64}`)).blob()),
    deleteFile,
    async deleteDirectory(directory) {
      await Promise.all(listEntries(directory).map(([path]) => deleteFile(path)));
    },
    pickFile,
  };
}

import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePath, FileService } from '../platform-services';
import { resolveDataAssetUri } from './data-assets';

function splitPath(path: FilePath): [Directory, ...string[]] {
  const [root, ...segments] = path.split('/');
  return [root === 'cache' ? Paths.cache : Paths.document, ...segments];
}

const getFile = (path: FilePath) => new File(...splitPath(path));
const getDirectory = (path: FilePath) => new Directory(...splitPath(path));

function prepareDestination(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: FileService = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  readDataAsset: async (name) => new File(await resolveDataAssetUri(name)).text(),
  getMd5: async (path) => getFile(path).md5,
  async listFiles(path) {
    const directory = getDirectory(path);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, bytes: file.size }));
  },
  async summarizeDirectory(path) {
    const info = getDirectory(path).info();
    return { fileNames: info.files ?? [], totalBytes: info.size ?? 0 };
  },
  getFreeBytes: () => Paths.availableDiskSpace,
  async download(url, path, { signal, onProgress }) {
    await File.downloadFileAsync(url, prepareDestination(path), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },
  async move(sourcePath, destinationPath) {
    await getFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true });
  },
  writeText: async (path, text) => prepareDestination(path).write(text),
  writeBase64: async (path, base64) =>
    prepareDestination(path).write(base64, { encoding: 'base64' }),
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  },
  async pickFile() {
    const { result: file } = await File.pickFileAsync({});
    if (!file) return null;
    // iOS returns a copy in the temporary directory. Android returns the user's own file.
    const deleteCopy = Platform.OS === 'ios' ? () => file.delete() : undefined;
    return { bytes: file.size, readBytes: () => file.bytes(), deleteCopy };
  },
};

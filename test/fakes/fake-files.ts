import { createHash } from 'node:crypto';

import { sumBytes } from '@/downloads/disk-space';
import type {
  DataAssetName,
  FetchFunction,
  FileService,
  PickedFile,
} from '@/platform/platform-services';

import { readDataAsset } from '../data-assets';

const URI_PREFIX = 'file:///';

export function calculateMd5(content: Buffer | string): string {
  return createHash('md5').update(content).digest('hex');
}

/** An in-memory file system. As on Android, a failed download leaves a partial file. */
export class FakeFiles implements FileService {
  readonly contentsByPath = new Map<string, Buffer>();
  /** What the system reports, independently of `isFull`. */
  freeBytes: number | null = 1_000_000_000;
  /** Every write fails. */
  isFull = false;
  /** What the file picker returns. Null cancels it. */
  pickedFile: PickedFile | null = null;
  private readonly fetch: FetchFunction;

  constructor(fetch: FetchFunction) {
    this.fetch = fetch;
  }

  getUri = (path: string) => `${URI_PREFIX}${path}`;
  hasFile = (path: string) => this.contentsByPath.has(path);
  readDataAsset = async (name: DataAssetName) => readDataAsset(name);
  getMd5 = async (path: string) => (this.hasFile(path) ? calculateMd5(this.readFile(path)) : null);
  getFreeBytes = () => this.freeBytes;
  writeText = async (path: string, text: string) => this.writeFile(path, Buffer.from(text));
  deleteFile = async (path: string) => void this.contentsByPath.delete(path);
  pickFile = async () => this.pickedFile;

  writeBase64 = async (path: string, base64: string) =>
    this.writeFile(path, Buffer.from(base64, 'base64'));

  listFiles = async (directory: string) =>
    this.listPaths(directory)
      .map((path) => ({
        name: path.slice(directory.length + 1),
        bytes: this.readFile(path).length,
      }))
      .filter(({ name }) => !name.includes('/'));

  summarizeDirectory = async (directory: string) => {
    const files = await this.listFiles(directory);
    return { fileNames: files.map(({ name }) => name), totalBytes: sumBytes(files) };
  };

  deleteDirectory = async (directory: string) =>
    this.listPaths(directory).forEach((path) => this.contentsByPath.delete(path));

  move = async (sourcePath: string, destinationPath: string) => {
    this.contentsByPath.set(destinationPath, this.readFile(sourcePath));
    this.contentsByPath.delete(sourcePath);
  };

  download: FileService['download'] = async (url, path, { signal, onProgress }) => {
    const { status, body } = await this.fetch(url, { signal, credentials: 'omit' });
    if (status >= 300) throw new Error(`GET ${url} returned status ${status}`);
    let content = Buffer.alloc(0);
    this.contentsByPath.set(path, content);
    for await (const chunk of body) {
      content = Buffer.concat([content, chunk]);
      this.writeFile(path, content);
      onProgress(content.length);
    }
  };

  /** Every file, or every file under `directory`. */
  listPaths(directory?: string): string[] {
    const paths = [...this.contentsByPath.keys()].sort();
    return paths.filter((path) => directory === undefined || path.startsWith(`${directory}/`));
  }

  readFile(pathOrUri: string): Buffer {
    const content = this.contentsByPath.get(pathOrUri.replace(URI_PREFIX, ''));
    if (!content) throw new Error(`${pathOrUri} does not exist`);
    return content;
  }

  setPickedFile(content: string | Uint8Array) {
    const bytes = new Uint8Array(Buffer.from(content));
    this.pickedFile = { bytes: bytes.length, readBytes: async () => bytes };
  }

  private writeFile(path: string, content: Buffer) {
    if (this.isFull) throw new Error('write failed: ENOSPC (No space left on device)');
    this.contentsByPath.set(path, content);
  }
}

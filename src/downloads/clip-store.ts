import { forEachConcurrently } from '@/catalog/concurrency';
import { runWithStallTimeout } from '@/catalog/stall-timeout';
import type { AudioFile } from '@/catalog/types';
import type { FilePath, PlatformServices } from '@/platform/platform-services';

import { assertFreeSpace, sumBytes } from './disk-space';

const SAVED_DIRECTORY = 'documents/audio';
const PREFETCH_DIRECTORY = 'cache/audio';
const TEMPORARY_DIRECTORY = 'documents/partial-audio';

/** Every directory that downloads and prefetching write to. */
export const DOWNLOAD_DIRECTORIES: readonly FilePath[] = [
  SAVED_DIRECTORY,
  PREFETCH_DIRECTORY,
  TEMPORARY_DIRECTORY,
];

const DOWNLOAD_CONCURRENCY = 4;
/** Leaves bandwidth for the clip that is streaming. */
const PREFETCH_CONCURRENCY = 2;
const MAX_PREFETCHED_BYTES = 50_000_000;

const getClipName = (clipPath: string) => clipPath.slice(clipPath.lastIndexOf('/') + 1);
const getClipPath = (clipName: string) => `/audio/${clipName}`;
const getSavedPath = (clipPath: string): FilePath => `${SAVED_DIRECTORY}/${getClipName(clipPath)}`;
const getPrefetchedPath = (clipPath: string): FilePath =>
  `${PREFETCH_DIRECTORY}/${getClipName(clipPath)}`;

/**
 * A `clipPath` is the catalog's `/audio/{name}`. Clips are immutable and are verified before they
 * get their final name, so a file that exists is whole, and serves every item that names it.
 */
export function createClipStore({ catalogUrl, clock, createUuid, files }: PlatformServices) {
  const getClipUrl = (clipPath: string) => `${catalogUrl}${getClipPath(getClipName(clipPath))}`;
  const hasClip = ({ path }: AudioFile) => files.hasFile(getSavedPath(path));

  async function verifyClip(clip: AudioFile, temporaryPath: FilePath) {
    const temporaryFiles = await files.listFiles(TEMPORARY_DIRECTORY);
    const bytes = temporaryFiles.find(({ name }) => temporaryPath.endsWith(name))?.bytes;
    if (bytes !== clip.bytes) {
      throw new Error(`${clip.path} has ${bytes} bytes, expected ${clip.bytes}`);
    }
    const md5 = await files.getMd5(temporaryPath);
    if (md5 !== clip.md5) throw new Error(`${clip.path} has md5 ${md5}, expected ${clip.md5}`);
  }

  async function fetchClip(
    clip: AudioFile,
    destinationPath: FilePath,
    signal: AbortSignal,
    onProgress?: (receivedBytes: number) => void,
  ) {
    const temporaryPath: FilePath = `${TEMPORARY_DIRECTORY}/${createUuid()}.part`;
    try {
      await runWithStallTimeout(clock, signal, (transferSignal, reportProgress) =>
        files.download(getClipUrl(clip.path), temporaryPath, {
          signal: transferSignal,
          onProgress(receivedBytes) {
            reportProgress();
            onProgress?.(receivedBytes);
          },
        }),
      );
      await verifyClip(clip, temporaryPath);
      await files.move(temporaryPath, destinationPath);
    } catch (error) {
      await files.deleteFile(temporaryPath);
      throw error;
    }
  }

  async function prefetchClip(clip: AudioFile, signal: AbortSignal) {
    const prefetchedPath = getPrefetchedPath(clip.path);
    if (signal.aborted || hasClip(clip) || files.hasFile(prefetchedPath)) return;
    assertFreeSpace(files, clip.bytes);
    await fetchClip(clip, prefetchedPath, signal);
  }

  return {
    hasClip,

    resolveClipUri(clipPath: string): string {
      const localPaths = [getSavedPath(clipPath), getPrefetchedPath(clipPath)];
      const localPath = localPaths.find((path) => files.hasFile(path));
      return localPath ? files.getUri(localPath) : getClipUrl(clipPath);
    },

    /** Fetches only the clips that are neither saved nor prefetched. */
    async saveClips(
      clips: AudioFile[],
      signal: AbortSignal,
      onProgress?: (remainingBytes: number) => void,
    ) {
      const missingClips = clips.filter((clip) => !hasClip(clip));
      let remainingBytes = sumBytes(missingClips);
      assertFreeSpace(files, remainingBytes);
      onProgress?.(remainingBytes);

      await forEachConcurrently(missingClips, DOWNLOAD_CONCURRENCY, async (clip) => {
        let countedBytes = 0;
        function countProgress(receivedBytes: number) {
          remainingBytes -= receivedBytes - countedBytes;
          countedBytes = receivedBytes;
          onProgress?.(remainingBytes);
        }
        const [savedPath, prefetchedPath] = [getSavedPath(clip.path), getPrefetchedPath(clip.path)];
        if (files.hasFile(prefetchedPath)) await files.move(prefetchedPath, savedPath);
        else await fetchClip(clip, savedPath, signal, countProgress);
        countProgress(clip.bytes);
      });
    },

    /** A clip that fails is skipped, since the player can still stream it. */
    prefetchClips: (clips: readonly AudioFile[], signal: AbortSignal) =>
      forEachConcurrently(clips, PREFETCH_CONCURRENCY, (clip) =>
        prefetchClip(clip, signal).catch(() => undefined),
      ),

    async listClipPaths(): Promise<string[]> {
      return (await files.summarizeDirectory(SAVED_DIRECTORY)).fileNames.map(getClipPath);
    },

    async readBytesByClipPath(): Promise<Map<string, number>> {
      const savedFiles = await files.listFiles(SAVED_DIRECTORY);
      return new Map(savedFiles.map(({ name, bytes }) => [getClipPath(name), bytes]));
    },

    deleteClip: (clipPath: string) => files.deleteFile(getSavedPath(clipPath)),

    /** Must finish before the first transfer starts. */
    deleteTemporaryFiles: () => files.deleteDirectory(TEMPORARY_DIRECTORY),

    async limitPrefetchedClips() {
      const { totalBytes } = await files.summarizeDirectory(PREFETCH_DIRECTORY);
      if (totalBytes > MAX_PREFETCHED_BYTES) await files.deleteDirectory(PREFETCH_DIRECTORY);
    },
  };
}

export type ClipStore = ReturnType<typeof createClipStore>;

import type { AudioFile } from './types';

/** The clips of `owners` in order, each path once. */
export function listAudioFiles(owners: readonly { audioFiles?: AudioFile[] }[]): AudioFile[] {
  const files = owners.flatMap((owner) => owner.audioFiles ?? []);
  return [...new Map(files.map((file) => [file.path, file])).values()];
}

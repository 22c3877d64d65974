import type { FileService } from '@/platform/platform-services';

/** Left free, so that a download never stops the user's own records from being saved. */
const RESERVED_BYTES = 10_000_000;
/** Matches the messages of Android, iOS, SQLite and `assertFreeSpace`. */
const FULL_DISK_PATTERN = /ENOSPC|\bspace\b|disk is full/i;

function hasFreeSpace(files: FileService, requiredBytes: number): boolean {
  const freeBytes = files.getFreeBytes();
  return freeBytes === null || freeBytes >= requiredBytes + RESERVED_BYTES;
}

export function assertFreeSpace(files: FileService, requiredBytes: number) {
  if (requiredBytes > 0 && !hasFreeSpace(files, requiredBytes)) {
    throw new Error(`Insufficient free space for requiredBytes ${requiredBytes}`);
  }
}

/** iOS translates its error messages, so the free space is checked too. */
export function isFullDiskError(files: FileService, error: unknown): boolean {
  return FULL_DISK_PATTERN.test(String(error)) || !hasFreeSpace(files, 0);
}

export function sumBytes(values: readonly { bytes: number }[]): number {
  return values.reduce((total, { bytes }) => total + bytes, 0);
}

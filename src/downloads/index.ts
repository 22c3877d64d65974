export { DOWNLOAD_DIRECTORIES } from './clip-store';
export * from './download-button';
export * from './download-control';
export type { DownloadProgress, DownloadStatus } from './download-state';
export * from './item-unavailable';
export * from './offline-banner';
export type { StorageUsage } from './storage-usage';
export { useDownloadDescription } from './use-download-description';
export * from './use-downloads';

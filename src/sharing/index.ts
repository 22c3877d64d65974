export * from './shared-directory';
export * from './use-file-sharing';

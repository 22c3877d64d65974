/** A shared file outlives its share dialog, since the receiving app can read it later. */
export const SHARED_DIRECTORY = 'cache/shared';

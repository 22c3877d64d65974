/** With E2E_BASE_URL, set E2E_PREVIEW_DIRECTORY to the export that the running preview serves. */
export const PREVIEW_DIRECTORY = process.env.E2E_PREVIEW_DIRECTORY ?? 'dev/preview/dist';

/** The end-to-end tests publish to a database of their own, named after that of DATABASE_URL. */
export function getE2eDatabaseUrl(): string {
  if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is not set');
  const databaseUrl = new URL(process.env.DATABASE_URL);
  databaseUrl.pathname += '_e2e';
  return databaseUrl.href;
}

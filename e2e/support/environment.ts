/** With E2E_BASE_URL, set E2E_PREVIEW_DIRECTORY to the export that the running preview serves. */
export const PREVIEW_DIRECTORY = process.env.E2E_PREVIEW_DIRECTORY ?? 'dev/preview/dist';

/** The end-to-end tests publish to databases named after that of DATABASE_URL, plus `suffix`. */
export function getE2eDatabaseUrl(suffix = 'e2e'): string {
  if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is not set');
  const databaseUrl = new URL(process.env.DATABASE_URL);
  databaseUrl.pathname += `_${suffix}`;
  return databaseUrl.href;
}

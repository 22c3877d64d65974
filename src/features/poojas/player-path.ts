export interface PlayerOptions {
  /** Discards the saved progress. */
  isRestart?: boolean;
  /** The main ahuti count of an experienced user's havan. Null selects full guidance. */
  experiencedAhutiCount?: number | null;
}

/** Without options, the player resumes the saved progress if there is any. */
export function getPlayerPath(
  poojaId: string,
  { isRestart = false, experiencedAhutiCount = null }: PlayerOptions = {},
): string {
  const query = [
    ...(isRestart ? ['restart=1'] : []),
    ...(experiencedAhutiCount === null ? [] : ['experienced=1', `ahutis=${experiencedAhutiCount}`]),
  ].join('&');
  return query ? `/player/${poojaId}?${query}` : `/player/${poojaId}`;
}

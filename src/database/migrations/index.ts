import { USER_RECORDS } from './001-user-records';
import { CATALOG_STORAGE } from './002-catalog-storage';
import { PRACTICE_TOTALS } from './003-practice-totals';
import { SEARCH_INDEXES } from './004-search-indexes';

/** Migration N sets `user_version` to N. A released migration is never edited; add another. */
export const MIGRATIONS: readonly string[] = [
  USER_RECORDS,
  CATALOG_STORAGE,
  PRACTICE_TOTALS,
  SEARCH_INDEXES,
];

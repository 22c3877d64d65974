import { isIsoDate, type IsoDate } from '@/time/zoned-time';

const FIRST_DATE: IsoDate = '1900-01-01';
const LAST_DATE: IsoDate = '2100-12-31';

export function clampDate(date: IsoDate): IsoDate {
  if (date < FIRST_DATE) return FIRST_DATE;
  return date > LAST_DATE ? LAST_DATE : date;
}

/** Null for a route parameter that is absent, repeated, malformed or outside the supported years. */
export function parseDateParameter(value: unknown): IsoDate | null {
  return typeof value === 'string' && isIsoDate(value) && clampDate(value) === value ? value : null;
}

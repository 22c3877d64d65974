export { findRahuKaalAt, getPanchangAt, isDuringPeriod } from './day-periods';
export type { PanchangNames, PeriodId } from './panchang-names';
export { RahuKaalBanner } from './rahu-kaal-banner';
export { TimeZoneNote } from './time-zone-note';
export { usePanchangNames } from './use-panchang-names';
export { useToday } from './use-today';

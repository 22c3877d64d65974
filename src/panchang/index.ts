export { calculateMoonElongationDeg } from './angles';
export { getDayChoghadiya, getNightChoghadiya, isAuspiciousChoghadiya } from './choghadiya';
export type { Choghadiya, ChoghadiyaName, ChoghadiyaRating } from './choghadiya';
export { calculateFestivalDates } from './date-rule';
export { calculateDayWindow } from './day-window';
export { calculateEkadashiDates, calculateEkadashis, findEkadashisBetween } from './ekadashi';
export type { Ekadashi, EkadashiId } from './ekadashi';
export {
  findFestivalsBetween,
  findUpcomingFestivals,
  resolveFestivalDates,
} from './festival-dates';
export type { FestivalOccurrence, FestivalSchedule } from './festival-dates';
export { calculateFestivalWindow } from './festival-window';
export type { FestivalWindow } from './festival-window';
export type { GeoLocation } from './geo-location';
export { getHinduDate, getHinduWeekday } from './hindu-day';
export { getGulikaKaal, getRahuKaal, getYamaganda } from './kaal';
export { getKaranaNameIndex } from './karana';
export {
  AMAVASYA_TITHI,
  calculateLunarDate,
  getMonthNumber,
  getPaksha,
  getPakshaTithi,
  PURNIMA_TITHI,
} from './lunar-date';
export type { LunarDate, MonthSystem, Paksha } from './lunar-date';
export type { LunarMonth } from './lunar-month';
export { calculateMonthGrid, calculateWeekGrid, DAYS_PER_WEEK } from './month-grid';
export type { MonthGridDay } from './month-grid';
export { getAbhijitMuhurat, getBrahmaMuhurat } from './muhurats';
export type { Muhurat, MuhuratName } from './muhurats';
export { calculatePanchang, getCachedPanchang } from './panchang';
export type { Panchang } from './panchang';
export { suggestPoojaWindow } from './pooja-window';
export type { PoojaTiming, PoojaWindow, PoojaWindowReason } from './pooja-window';
export { isSunAboveHorizon } from './rise-set';
export { findSegmentAt } from './segments';
export type { PanchangElement, Segment, SegmentList } from './segments';
export { getDaytime } from './sun-times';
export type { SunTimes } from './sun-times';
export {
  containsInstant,
  getDurationMs,
  getElapsedFraction,
  hasOverlap,
  subtractRange,
} from './time-range';
export type { TimeRange } from './time-range';

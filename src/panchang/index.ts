export { calculateMoonElongationDeg } from './angles';
export { getDayChoghadiya, getNightChoghadiya } from './choghadiya';
export type { Choghadiya, ChoghadiyaName, ChoghadiyaRating } from './choghadiya';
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
export { getAbhijitMuhurat, getBrahmaMuhurat } from './muhurats';
export type { Muhurat, MuhuratName } from './muhurats';
export { calculatePanchang, getCachedPanchang } from './panchang';
export type { Panchang } from './panchang';
export { findSegmentAt } from './segments';
export type { PanchangElement, Segment, SegmentList } from './segments';
export { getDaytime } from './sun-times';
export type { SunTimes } from './sun-times';
export { containsInstant, hasOverlap } from './time-range';
export type { TimeRange } from './time-range';

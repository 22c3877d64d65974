import {
  AMAVASYA_TITHI,
  getMonthNumber,
  getPakshaTithi,
  type LunarDate,
  type MonthSystem,
} from '@/panchang';
import type { IsoWeekday } from '@/time/zoned-time';

/** In the locative, agreeing with तिथौ. */
const TITHI_LOCATIVES = [
  'प्रतिपदि',
  'द्वितीयायां',
  'तृतीयायां',
  'चतुर्थ्यां',
  'पञ्चम्यां',
  'षष्ठ्यां',
  'सप्तम्यां',
  'अष्टम्यां',
  'नवम्यां',
  'दशम्यां',
  'एकादश्यां',
  'द्वादश्यां',
  'त्रयोदश्यां',
  'चतुर्दश्यां',
  'पूर्णिमायां',
];
const AMAVASYA_LOCATIVE = 'अमावास्यायां';

const MONTH_STEMS = [
  'चैत्र',
  'वैशाख',
  'ज्येष्ठ',
  'आषाढ',
  'श्रावण',
  'भाद्रपद',
  'आश्विन',
  'कार्तिक',
  'मार्गशीर्ष',
  'पौष',
  'माघ',
  'फाल्गुन',
];
const PAKSHA_STEMS = { shukla: 'शुक्ल', krishna: 'कृष्ण' };
const WEEKDAY_STEMS = { 1: 'सोम', 2: 'भौम', 3: 'बुध', 4: 'गुरु', 5: 'शुक्र', 6: 'शनि', 7: 'रवि' };

/** Sandhi is obligatory inside a compound: अधिक and आषाढ give अधिकाषाढ. */
function prefixAdhika(monthStem: string): string {
  return `अधिक${monthStem.replace(/^आ/, 'ा')}`;
}

/** `month`, `paksha` and `weekday` are stems, for compounds with मासे, पक्षे and वासरे. */
export function getCalendarWords(
  lunarDate: LunarDate,
  weekday: IsoWeekday,
  monthSystem: MonthSystem,
) {
  const { tithi, paksha, isAdhika } = lunarDate;
  const monthStem = MONTH_STEMS[getMonthNumber(lunarDate, tithi, monthSystem) - 1] ?? '';
  const tithiLocative = TITHI_LOCATIVES[getPakshaTithi(tithi) - 1] ?? '';
  return {
    month: isAdhika ? prefixAdhika(monthStem) : monthStem,
    paksha: PAKSHA_STEMS[paksha],
    tithi: tithi === AMAVASYA_TITHI ? AMAVASYA_LOCATIVE : tithiLocative,
    weekday: WEEKDAY_STEMS[weekday],
  };
}

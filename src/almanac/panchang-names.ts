import type { TFunction } from 'i18next';

import type { DayWindow } from '@/catalog/types';
import {
  AMAVASYA_TITHI,
  getKaranaNameIndex,
  getMonthNumber,
  getPaksha,
  getPakshaTithi,
  PURNIMA_TITHI,
  type EkadashiId,
  type LunarMonth,
  type MonthSystem,
  type PanchangElement,
  type PoojaWindowReason,
} from '@/panchang';

export type PeriodId =
  DayWindow | PoojaWindowReason | 'brahma' | 'rahuKaal' | 'yamaganda' | 'gulika';

/** A Panchang and a LunarDate are both of this type. */
type NamedMonth = Pick<LunarMonth, 'amantaMonth' | 'isAdhika'>;

/** Every `tithi` is 1 to 30, and every `index` is one-based, as in a Panchang's segments. */
export function createPanchangNames(t: TFunction<'panchang'>, monthSystem: MonthSystem) {
  function getListedName(
    list: 'tithis' | 'months' | 'nakshatras' | 'yogas' | 'karanas',
    index: number,
  ): string {
    return t(list, { returnObjects: true })[index - 1] ?? '';
  }

  /** "Dwadashi", "Amavasya" */
  function getTithiName(tithi: number): string {
    if (tithi === PURNIMA_TITHI) return t('purnima');
    if (tithi === AMAVASYA_TITHI) return t('amavasya');
    return getListedName('tithis', getPakshaTithi(tithi));
  }

  /** "Krishna Dwadashi", "Amavasya" */
  function getFullTithiName(tithi: number): string {
    const name = getTithiName(tithi);
    if (tithi === PURNIMA_TITHI || tithi === AMAVASYA_TITHI) return name;
    return `${t(`pakshas.${getPaksha(tithi)}`)} ${name}`;
  }

  /** "Krishna Paksha" */
  function getPakshaName(tithi: number): string {
    return t('pakshaName', { paksha: t(`pakshas.${getPaksha(tithi)}`) });
  }

  /** "Kartika", "Adhika Jyeshtha" */
  function getMonthName(lunarMonth: NamedMonth, tithi: number): string {
    const month = getListedName('months', getMonthNumber(lunarMonth, tithi, monthSystem));
    return lunarMonth.isAdhika ? t('adhikaMonth', { month }) : month;
  }

  /** "Kartika Krishna Dwadashi", "Kartika Amavasya" */
  function getLunarDateName(lunarMonth: NamedMonth, tithi: number): string {
    return `${getMonthName(lunarMonth, tithi)} ${getFullTithiName(tithi)}`;
  }

  function getSegmentName(element: PanchangElement, index: number): string {
    switch (element) {
      case 'tithi':
        return getTithiName(index);
      case 'nakshatra':
        return getListedName('nakshatras', index);
      case 'yoga':
        return getListedName('yogas', index);
      case 'karana':
        return getListedName('karanas', getKaranaNameIndex(index));
    }
  }

  /** "Pradosh Kaal", "Abhijit muhurat" */
  function getPeriodName(periodId: PeriodId): string {
    return t(`periods.${periodId}`);
  }

  /** "Rama Ekadashi" */
  function getEkadashiName(ekadashiId: EkadashiId): string {
    return t('ekadashiName', { name: t(`ekadashis.${ekadashiId}`) });
  }

  return {
    getEkadashiName,
    getFullTithiName,
    getLunarDateName,
    getMonthName,
    getPakshaName,
    getPeriodName,
    getSegmentName,
    getTithiName,
  };
}

export type PanchangNames = ReturnType<typeof createPanchangNames>;

import { roundToMinute } from '@/locales/formatters';
import {
  getAbhijitMuhurat,
  getBrahmaMuhurat,
  getDayChoghadiya,
  getNightChoghadiya,
  getRahuKaal,
  isAuspiciousChoghadiya,
  subtractRange,
  type Panchang,
  type TimeRange,
} from '@/panchang';

export type AuspiciousPeriod = TimeRange & { id: 'brahma' | 'abhijit' | 'choghadiya' };

/** In order of preference. On a Friday, Rahu Kaal takes the first half of Abhijit. */
function listAuspiciousPeriods(panchang: Panchang): AuspiciousPeriod[] {
  const brahma = getBrahmaMuhurat(panchang);
  const abhijit = getAbhijitMuhurat(panchang);
  const rahuKaal = getRahuKaal(panchang);
  const rangesById = [
    ['brahma', brahma ? [brahma] : []],
    ['abhijit', abhijit && rahuKaal ? subtractRange(abhijit, rahuKaal) : []],
    [
      'choghadiya',
      [...getDayChoghadiya(panchang), ...getNightChoghadiya(panchang)].filter(
        isAuspiciousChoghadiya,
      ),
    ],
  ] as const;
  return rangesById.flatMap(([id, ranges]) =>
    ranges.map(({ startMs, endMs }) => ({ id, startMs, endMs })),
  );
}

/** The first muhurat that has not ended, or else the first such auspicious Choghadiya. */
export function findAuspiciousPeriod(
  panchang: Panchang,
  nowMs: number,
): AuspiciousPeriod | undefined {
  return listAuspiciousPeriods(panchang).find(({ endMs }) => nowMs < roundToMinute(endMs));
}

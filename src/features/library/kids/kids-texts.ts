import type { IndexItem, Occasion } from '@/catalog/types';

import { listKidsTexts } from '../text-items';

const OCCASIONS_IN_DAY_ORDER: Occasion[] = [
  'waking',
  'bathing',
  'study',
  'meal',
  'lamp',
  'bedtime',
];

/** Each period lasts until the next one starts. Before the first, it is still bedtime. */
const DAY_PERIODS: { startHour: number; occasion: Occasion }[] = [
  { startHour: 4, occasion: 'waking' },
  { startHour: 8, occasion: 'bathing' },
  { startHour: 9, occasion: 'study' },
  { startHour: 12, occasion: 'meal' },
  { startHour: 14, occasion: 'study' },
  { startHour: 17, occasion: 'lamp' },
  { startHour: 20, occasion: 'bedtime' },
];

export interface DailyPrayer {
  item: IndexItem;
  occasion: Occasion;
}

/** `dailyPrayers` has one text per occasion. Any further one is among `otherPrayers`. */
export function groupKidsTexts(items: IndexItem[]) {
  const texts = listKidsTexts(items);
  const dailyPrayers: DailyPrayer[] = OCCASIONS_IN_DAY_ORDER.flatMap((occasion) => {
    const item = texts.find((text) => text.occasion === occasion);
    return item ? { item, occasion } : [];
  });
  const remainingTexts = texts.filter((text) => !dailyPrayers.some(({ item }) => item === text));
  return {
    dailyPrayers,
    aartis: remainingTexts.filter(({ category }) => category === 'aarti'),
    otherPrayers: remainingTexts.filter(({ category }) => category !== 'aarti'),
  };
}

export function findPrayerForHour(
  dailyPrayers: DailyPrayer[],
  hour: number,
): DailyPrayer | undefined {
  const period = DAY_PERIODS.findLast(({ startHour }) => startHour <= hour);
  const currentOccasion = period?.occasion ?? 'bedtime';
  return dailyPrayers.find(({ occasion }) => occasion === currentOccasion) ?? dailyPrayers[0];
}

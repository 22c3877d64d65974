import type { IndexItem } from '@/catalog';
import type { IsoWeekday } from '@/time/zoned-time';

/** The deity of each weekday in North Indian practice, with the catalog id of each shortcut. */
const WORSHIP_BY_WEEKDAY = {
  1: {
    deityId: 'shiva',
    itemIds: {
      pooja: 'monday-shiva',
      jaap: 'shiv-panchakshara-mantra',
      chalisa: 'shiv-chalisa',
      aarti: 'shiv-aarti',
    },
  },
  2: {
    deityId: 'hanuman',
    itemIds: {
      pooja: 'tuesday-hanuman',
      jaap: 'hanuman-mantra',
      chalisa: 'hanuman-chalisa',
      aarti: 'hanuman-aarti',
    },
  },
  3: {
    deityId: 'ganesha',
    itemIds: {
      pooja: 'wednesday-ganesha',
      jaap: 'ganesh-mantra',
      chalisa: 'ganesh-chalisa',
      aarti: 'ganesh-aarti',
    },
  },
  4: {
    deityId: 'vishnu',
    itemIds: {
      pooja: 'thursday-vishnu',
      jaap: 'vishnu-mantra',
      stotram: 'achyutashtakam',
      aarti: 'om-jai-jagdish-hare',
    },
  },
  5: {
    deityId: 'lakshmi',
    itemIds: {
      pooja: 'friday-lakshmi',
      jaap: 'lakshmi-mantra',
      chalisa: 'lakshmi-chalisa',
      aarti: 'lakshmi-aarti',
    },
  },
  6: {
    deityId: 'shani',
    itemIds: {
      pooja: 'saturday-shani',
      jaap: 'shani-mantra',
      chalisa: 'shani-chalisa',
      aarti: 'shani-aarti',
    },
  },
  7: {
    deityId: 'surya',
    itemIds: {
      pooja: 'sunday-surya',
      jaap: 'surya-mantra',
      stotram: 'aditya-hridayam',
      aarti: 'surya-aarti',
    },
  },
} as const;

/** In display order. */
const SHORTCUT_TYPES = [
  { type: 'pooja', artId: 'thali', route: '/pooja' },
  { type: 'jaap', artId: 'mala', route: '/counter' },
  { type: 'chalisa', artId: 'scripture', route: '/reader' },
  { type: 'stotram', artId: 'scripture', route: '/reader' },
  { type: 'aarti', artId: 'bell', route: '/reader' },
] as const;

type ShortcutType = (typeof SHORTCUT_TYPES)[number];

export type Shortcut = Omit<ShortcutType, 'route'> & { item: IndexItem; path: string };

export function getWeekdayWorship(weekday: IsoWeekday) {
  return WORSHIP_BY_WEEKDAY[weekday];
}

/** Omits a shortcut whose item is not in `items`. */
export function listShortcuts(weekday: IsoWeekday, items: readonly IndexItem[]): Shortcut[] {
  const itemIds: Partial<Record<ShortcutType['type'], string>> = getWeekdayWorship(weekday).itemIds;
  return SHORTCUT_TYPES.flatMap(({ type, artId, route }) => {
    const item = items.find(({ id }) => id === itemIds[type]);
    return item ? [{ type, artId, item, path: `${route}/${item.id}` }] : [];
  });
}

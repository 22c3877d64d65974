import type { Deity, Mantra } from '@/catalog';

export interface MantraSection {
  key: 'favourites' | 'otherMantras' | 'allMantras';
  data: Mantra[];
}

/** Orders by `deities`, and within a deity from the shortest mantra. */
export function sortMantras(mantras: Mantra[], deities: Pick<Deity, 'id'>[]): Mantra[] {
  const deityIds = deities.map((deity) => deity.id);
  return [...mantras].sort(
    (left, right) =>
      deityIds.indexOf(left.deity) - deityIds.indexOf(right.deity) ||
      left.original.length - right.original.length,
  );
}

/** Favourites first. Each mantra appears once, and an empty section is omitted. */
export function buildMantraSections(
  mantras: Mantra[],
  favouriteIds: string[],
  deityId: string | null,
): MantraSection[] {
  const matches = mantras.filter((mantra) => deityId === null || mantra.deity === deityId);
  const favourites = favouriteIds.flatMap((id) => matches.filter((mantra) => mantra.id === id));
  const sections: MantraSection[] = [
    { key: 'favourites', data: favourites },
    {
      key: favourites.length > 0 ? 'otherMantras' : 'allMantras',
      data: matches.filter((mantra) => !favourites.includes(mantra)),
    },
  ];
  return sections.filter((section) => section.data.length > 0);
}

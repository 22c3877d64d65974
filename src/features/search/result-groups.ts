import { isPassageField } from './engine/field-matching';
import type { ResultGroup, SearchResult, SearchResults } from './search-index';

const GROUPS: ResultGroup[] = ['poojas', 'mantras', 'texts'];

const TIER = { exact: 0, partOfName: 1, passage: 2 };

function getTier(result: SearchResult): number {
  if (result.isExact) return TIER.exact;
  return isPassageField(result.field) ? TIER.passage : TIER.partOfName;
}

/**
 * The groups that have results. The keyboard hides all but the first, so they are ordered by their
 * best match. Groups that match part of a name keep a fixed order, which is steady during typing.
 */
export function listResultGroups(results: SearchResults): ResultGroup[] {
  return GROUPS.flatMap((group) => {
    const [bestResult] = results[group];
    if (!bestResult) return [];
    const tier = getTier(bestResult);
    return { group, tier, rank: tier === TIER.partOfName ? 0 : bestResult.rank };
  })
    .sort((left, right) => left.tier - right.tier || left.rank - right.rank)
    .map(({ group }) => group);
}

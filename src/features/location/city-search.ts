import { hasDevanagari } from '@/locales/scripts';

import type { Area, City, CityList } from './city-list';
import { foldPronunciation, foldSpelling, listPronunciations } from './name-folding';

const MAX_RESULT_COUNT = 12;
const DEVANAGARI_NAME_PATTERN = /\|[\u0900-\u097f][^|]*/;

/** Keys are indexed by city id. Each holds the folded names of a city: `|varanasi|banaras|`. */
export interface CityIndex {
  getCity(id: number): City;
  spellingKeys: string[];
  /** Computed at the first call, since most searches do not need them. */
  getPronunciationKeys(): string[];
  /** Each word of an area's key is preceded by a space. */
  areaKeys: { area: Area; key: string }[];
}

/** Returns city ids, best match first. An id can repeat. */
type NameMatcher = (index: CityIndex, name: string) => number[];

/** Transliteration is slow, so a small town is folded by its English name alone. */
function createPronunciationKeys(spellingKeys: string[], wellKnownIds: ReadonlySet<number>) {
  const keys = spellingKeys.map((key, id) =>
    wellKnownIds.has(id) ? key : key.replace(DEVANAGARI_NAME_PATTERN, ''),
  );
  return foldPronunciation(keys.join('\n')).split('\n');
}

export function createCityIndex({ areas, names, wellKnownIds, getCity }: CityList): CityIndex {
  const spellingKeys = foldSpelling(`|${names.join('|\n|')}|`).split('\n');
  let pronunciationKeys: string[] | undefined;
  return {
    getCity,
    spellingKeys,
    getPronunciationKeys: () =>
      (pronunciationKeys ??= createPronunciationKeys(spellingKeys, wellKnownIds)),
    areaKeys: areas.map((area) => ({
      area,
      key: foldSpelling(` ${area.name.en} ${area.name.hi} ${area.aliases.join(' ')}`),
    })),
  };
}

function findCityIds(keys: string[], fragment: string): number[] {
  const ids: number[] = [];
  keys.forEach((key, id) => {
    if (key.includes(fragment)) ids.push(id);
  });
  return ids;
}

const isInIndia = ({ tz }: City) => tz === 'Asia/Kolkata';

/**
 * Exact matches, then prefix matches, then matches on a later word. For a name in Devanagari, the
 * prefix matches start with those that are well known or in India.
 */
const matchSpelling: NameMatcher = ({ getCity, spellingKeys }, name) => {
  const candidateIds = findCityIds(spellingKeys, name);
  const filterCandidates = (fragment: string) =>
    candidateIds.filter((id) => spellingKeys[id]?.includes(fragment));
  const prefixIds = filterCandidates(`|${name}`);
  const preferredCities = hasDevanagari(name)
    ? prefixIds.map(getCity).filter((city) => city.isWellKnown || isInIndia(city))
    : [];
  return [
    ...filterCandidates(`|${name}|`),
    ...preferredCities.map(({ id }) => id),
    ...prefixIds,
    ...filterCandidates(` ${name}`),
  ];
};

/** Exact matches in India, then exact matches elsewhere, then prefix matches. */
const matchPronunciation: NameMatcher = ({ getCity, getPronunciationKeys }, name) => {
  const keys = getPronunciationKeys();
  const sounds = listPronunciations(name).filter(Boolean);
  const prefixIds = sounds.flatMap((sound) => findCityIds(keys, `|${sound}`));
  const exactIds = prefixIds.filter((id) =>
    sounds.some((sound) => keys[id]?.includes(`|${sound}|`)),
  );
  return [...exactIds.filter((id) => isInIndia(getCity(id))), ...exactIds, ...prefixIds];
};

/** The areas that have a word starting with each of `prefixes`. */
function findAreas({ areaKeys }: CityIndex, prefixes: string[]): Area[] {
  return areaKeys
    .filter(({ key }) => prefixes.every((prefix) => key.includes(` ${prefix}`)))
    .map(({ area }) => area);
}

/** Reads as many of `words` as possible as the city's name, and the rest as its area. */
function matchWords(index: CityIndex, words: string[], matchName: NameMatcher): number[] {
  let ids = matchName(index, words.join(' '));
  for (let splitIndex = words.length - 1; splitIndex > 0 && ids.length === 0; splitIndex--) {
    const areas = findAreas(index, words.slice(splitIndex));
    if (areas.length === 0) continue;
    const name = words.slice(0, splitIndex).join(' ');
    ids = matchName(index, name).filter((id) => areas.includes(index.getCity(id).area));
  }
  return [...new Set(ids)];
}

/**
 * `query` is a name in either script, optionally followed by a state or country: "Edison, NJ".
 * Equally good matches are ordered by population.
 */
export function searchCities(index: CityIndex, query: string): City[] {
  const words = foldSpelling(query).match(/[^\s|]+/g);
  if (!words) return [];
  const spellingIds = matchWords(index, words, matchSpelling);
  // A small town's Hindi name has several spellings, so sound-alikes fill a Devanagari search.
  const sufficientCount = hasDevanagari(query) ? MAX_RESULT_COUNT : 1;
  const pronunciationIds =
    spellingIds.length < sufficientCount ? matchWords(index, words, matchPronunciation) : [];
  return [...new Set([...spellingIds, ...pronunciationIds])]
    .slice(0, MAX_RESULT_COUNT)
    .map(index.getCity);
}

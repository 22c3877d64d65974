import { foldWord, splitWords } from './phonetic-keys';
import type { TermRole } from './types';

// Words are compared by key, so one spelling stands for its variants in both scripts.

const foldWords = (text: string) => splitWords(text).map(foldWord);

/** Stop words, honorifics, and what people append to a title out of habit from web search. */
const OPTIONAL_KEYS: ReadonlySet<string> = new Set(
  foldWords(`
    a about an and are at be do for from home how in is my of on the to what with
    aur ghar hai ka kaise kare karen karne ke ki ko liye me mein par se wala wali
    bhagwan dev devta god goddess ji lord maa माँ mata shri shrimad
    arth audio complete english full hindi lyrics meaning path pdf sahit samagri sampurna sanskrit
    saral song text translation vidhi adhyay chapter verse
  `),
);

/** The types of content, which say little about which item is meant. */
const GENERIC_KEYS: ReadonlySet<string> = new Set(
  foldWords(`
    aarti bhajan chalisa jaap kahani katha mantra mantram prayer puja pujan shloka story stotra
    stotram stuti vrat
  `),
);

const SYNONYM_GROUPS = [
  'puja pujan worship',
  'katha kahani story',
  'mantra jaap',
  'stotra stotram strot strotam strotra',
  'havan homa homam yagya',
  'vrat brat upvas fast',
  'maa माँ mata',
  'prarthana prayer',
  'gita bg',
  'yog marg',
].map(foldWords);

const WEIGHT_BY_ROLE: Record<TermRole, number> = { specific: 5, generic: 3, optional: 1 };

export function getWordRole(key: string): TermRole {
  if (OPTIONAL_KEYS.has(key)) return 'optional';
  return GENERIC_KEYS.has(key) ? 'generic' : 'specific';
}

export function getWordWeight(key: string): number {
  return WEIGHT_BY_ROLE[getWordRole(key)];
}

export function listSynonymKeys(key: string): string[] {
  const group = SYNONYM_GROUPS.find((keys) => keys.includes(key)) ?? [];
  return group.filter((synonymKey) => synonymKey !== key);
}

import type { Kind } from '@/catalog/types';

export type FieldType = 'title' | 'alias' | 'deity' | 'original' | 'meaning';

export interface VerseLocation {
  chapter: number;
  verse: number;
}

/** The folded text of one field, or of several, so that one native scan can reject them all. */
export interface FoldedText {
  /** The output of `joinWordKeys`. */
  wordKeys: string;
  /** Empty for a meaning of several words. The keys of several fields are separated by spaces. */
  phraseKey: string;
}

/** One searchable string. It has one word key for each word of `text`, in order. */
export interface Field extends FoldedText {
  type: FieldType;
  text: string;
  /** The sum of the weights of its words. */
  weight: number;
}

export type PassageField = Field & VerseLocation;

export interface PassageBlock extends FoldedText {
  fields: PassageField[];
}

/** Its own keys are those of `names`, `id` and `kind`. */
export interface ItemHeader extends FoldedText {
  id: string;
  kind: Kind;
  isJaap: boolean;
  chapterCount: number;
  verseCount: number;
  /** Titles, then aliases, then deity names. */
  names: Field[];
  /** Each title in the format of `Query.spelling`. */
  titleSpellings: string[];
}

export interface IndexedItem extends ItemHeader {
  blocks: PassageBlock[];
}

/** A word of a name, as a candidate for spelling correction. */
export interface VocabularyWord {
  spelling: string;
  key: string;
  phraseKey: string;
}

export interface SearchIndex {
  items: IndexedItem[];
  vocabulary: VocabularyWord[];
}

/** A part of an index as JSON data: an item's header, or a block of the preceding item. */
export type IndexSegment =
  { header: ItemHeader; vocabulary: VocabularyWord[] } | { fields: PassageField[] };

/** A word key that satisfies a term, as substrings of `wordKeys`. A quality is between 0 and 1. */
export interface TermVariant {
  prefixPattern: string;
  wordPattern: string;
  prefixQuality: number;
  wordQuality: number;
}

/** `generic` names a type of content, such as "aarti". `optional` need not match at all. */
export type TermRole = 'specific' | 'generic' | 'optional';

/** One word of a query. */
export interface Term extends VocabularyWord {
  role: TermRole;
  weight: number;
  /** The typed word, then its stem, synonyms and corrections. */
  variants: TermVariant[];
}

export interface Query {
  /** In the order typed. */
  terms: Term[];
  /** The terms that are not optional, most selective first. */
  requiredTerms: Term[];
  totalWeight: number;
  /** Of the whole query, then of the query without its leading and trailing optional terms. */
  phraseKeys: string[];
  /** Set when the query has numbers, as in "gita 2.47". */
  location: VerseLocation | null;
  /** The words in lower case, separated by single spaces. */
  spelling: string;
}

/** String offsets. `end` is exclusive. */
export interface Range {
  start: number;
  end: number;
}

export interface Match {
  field: Field;
  /** Comparable between two names or between two passages. */
  score: number;
  /** The query is a whole title, alias or chapter name, or a verse number. */
  isExact?: boolean;
  location?: VerseLocation;
  /** The matching part of `field.phraseKey`. */
  phraseRange?: Range;
}

export type ItemMatcher = (item: IndexedItem, query: Query) => Match | null;

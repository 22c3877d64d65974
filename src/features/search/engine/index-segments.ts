import type { SearchDocument, SearchPassage } from '@/catalog/types';

import { foldPhrase, foldWord, joinWordKeys, splitWords } from './phonetic-keys';
import { getWordWeight } from './word-classes';
import type {
  Field,
  FieldType,
  IndexSegment,
  ItemHeader,
  PassageField,
  SearchIndex,
  VocabularyWord,
} from './types';

/** Increment this with each change to folding or to `IndexSegment`: it discards stored indexes. */
export const INDEX_FORMAT_VERSION = 2;

/** Bounds the time that one segment takes to build. */
const SEGMENT_VERSE_COUNT = 8;

type WordFolder = (word: string) => string;

function createCachedFolder(): WordFolder {
  const keysByWord = new Map<string, string>();
  return (word) => {
    let key = keysByWord.get(word);
    if (key === undefined) {
      key = foldWord(word);
      keysByWord.set(word, key);
    }
    return key;
  };
}

export function createField(type: FieldType, text: string, getKey: WordFolder): Field {
  const keys = splitWords(text).map(getKey);
  return {
    type,
    text,
    weight: keys.reduce((sum, key) => sum + getWordWeight(key), 0),
    wordKeys: joinWordKeys(keys),
    // A meaning of one word is a chapter's Sanskrit name, which people type as several words.
    phraseKey: type === 'meaning' && keys.length > 1 ? '' : foldPhrase(keys),
  };
}

function createItemHeader(document: SearchDocument, getKey: WordFolder): ItemHeader {
  const { id, kind, title, aliases, deityNames, jaapEnabled, passages } = document;
  const titles = [title.en, title.hi];
  const names = [
    ...titles.map((text) => createField('title', text, getKey)),
    ...aliases.map((text) => createField('alias', text, getKey)),
    ...deityNames.map((text) => createField('deity', text, getKey)),
  ];
  const words = splitWords([id, kind, ...names.map((name) => name.text)].join(' '));
  return {
    id,
    kind,
    isJaap: jaapEnabled ?? false,
    chapterCount: passages.at(-1)?.chapter ?? 0,
    verseCount: passages.length,
    names,
    titleSpellings: titles.map((text) => splitWords(text.toLowerCase()).join(' ')),
    wordKeys: joinWordKeys([...new Set(words.map(getKey))]),
    phraseKey: [...new Set(names.map((name) => name.phraseKey))].join(' '),
  };
}

function createPassageFields(passage: SearchPassage, getKey: WordFolder): PassageField[] {
  const { chapter, verse, original, transliteration, meanings } = passage;
  const originals = transliteration ? [original, transliteration] : [original];
  return [
    ...originals.map((text) => createField('original', text, getKey)),
    ...meanings.map((text) => createField('meaning', text, getKey)),
  ].map((field) => ({ ...field, chapter, verse }));
}

/** Indexes `documents` lazily, so that the caller can pause between segments. */
export function* generateSegments(documents: SearchDocument[]): Generator<IndexSegment> {
  const getKey = createCachedFolder();
  const knownSpellings = new Set<string>();

  for (const document of documents) {
    const header = createItemHeader(document, getKey);
    const vocabulary: VocabularyWord[] = [];
    for (const spelling of header.names.flatMap((name) => splitWords(name.text.toLowerCase()))) {
      if (knownSpellings.has(spelling)) continue;
      knownSpellings.add(spelling);
      const key = getKey(spelling);
      vocabulary.push({ spelling, key, phraseKey: foldPhrase([key]) });
    }
    yield { header, vocabulary };

    for (let start = 0; start < document.passages.length; start += SEGMENT_VERSE_COUNT) {
      const passages = document.passages.slice(start, start + SEGMENT_VERSE_COUNT);
      yield { fields: passages.flatMap((passage) => createPassageFields(passage, getKey)) };
    }
  }
}

export function createEmptyIndex(): SearchIndex {
  return { items: [], vocabulary: [] };
}

/** Segments must be appended in the order in which they were generated. */
export function appendSegment(index: SearchIndex, segment: IndexSegment) {
  if ('header' in segment) {
    index.items.push({ ...segment.header, blocks: [] });
    index.vocabulary.push(...segment.vocabulary);
    return;
  }
  const { fields } = segment;
  index.items.at(-1)?.blocks.push({
    fields,
    wordKeys: fields.map((field) => field.wordKeys).join(''),
    phraseKey: fields.map((field) => field.phraseKey).join(' '),
  });
}

import type { Catalog } from '@/catalog/catalog';
import { selectFestivals } from '@/catalog/catalog-state';
import type {
  Chapter,
  Deity,
  IndexItem,
  SearchDocument,
  SearchPassage,
  Translation,
} from '@/catalog/types';
import type { Passage } from '@/scripture/passage';
import { DEFAULT_TRANSLATION_ID } from '@/scripture/translations';

import type { VerseLocation } from '../engine/types';

type DocumentContent = Pick<SearchDocument, 'aliases' | 'passages'>;

function listNames({ name, aliases }: Pick<Deity, 'name' | 'aliases'>): string[] {
  return [name.hi, name.en, ...aliases];
}

function createPassage(
  location: VerseLocation,
  { language, original, transliteration }: Passage,
  meaning: Translation | undefined,
): SearchPassage {
  return {
    ...location,
    original,
    // Sanskrit's transliteration folds to the same keys as its original.
    ...(language !== 'sa' && transliteration !== '' && { transliteration }),
    meanings: [meaning?.hi, meaning?.en].filter((text) => text !== undefined),
  };
}

/** The chapter's names are meanings of its first verse, so that a search for one opens there. */
function createChapterPassages({ number, sanskritName, title, verses }: Chapter): SearchPassage[] {
  const passages = verses.map((verse) => {
    const location = { chapter: number, verse: verse.number };
    return createPassage(location, verse, verse.translations[DEFAULT_TRANSLATION_ID]);
  });
  const names = [sanskritName, title?.hi, title?.en].filter((name) => name !== undefined);
  passages[0]?.meanings.push(...names);
  return passages;
}

async function loadPoojaContent(catalog: Catalog, id: string): Promise<DocumentContent> {
  const { aliases } = await catalog.loadPooja(id);
  const festivals = selectFestivals(catalog.store.getState()).filter(
    ({ poojaId }) => poojaId === id,
  );
  return { aliases: [...new Set([...aliases, ...festivals.flatMap(listNames)])], passages: [] };
}

async function loadMantraContent(catalog: Catalog, id: string): Promise<DocumentContent> {
  const mantra = await catalog.loadMantra(id);
  const passage = createPassage({ chapter: 1, verse: 1 }, mantra, mantra.meaning);
  return { aliases: mantra.aliases, passages: [passage] };
}

/** Reads one chapter at a time, since parsing the whole Gita would block typing. */
async function loadTextContent(catalog: Catalog, id: string): Promise<DocumentContent> {
  const { aliases, chapters } = await catalog.loadTextOutline(id);
  const passages: SearchPassage[] = [];
  for (const { number } of chapters) {
    const chapter = await catalog.loadChapter(id, number);
    if (chapter) passages.push(...createChapterPassages(chapter));
  }
  return { aliases, passages };
}

function loadContent(catalog: Catalog, { id, kind }: IndexItem): Promise<DocumentContent> {
  if (kind === 'text') return loadTextContent(catalog, id);
  return kind === 'mantra' ? loadMantraContent(catalog, id) : loadPoojaContent(catalog, id);
}

/** Has only what the catalog index knows of `item`: its title and its deity. */
export function createTitleDocument(item: IndexItem, deities: Deity[]): SearchDocument {
  const { id, kind, title, jaapEnabled } = item;
  const deityNames = deities.filter((deity) => deity.id === item.deity).flatMap(listNames);
  return { id, kind, title, jaapEnabled, deityNames, aliases: [], passages: [] };
}

/**
 * For a stored item, returns the document that the host would serve. For any other, or one that
 * cannot be read, returns the title document.
 */
export async function loadDeviceDocument(
  catalog: Catalog,
  item: IndexItem,
): Promise<SearchDocument> {
  const { index, storedItemIds } = catalog.store.getState();
  const content = storedItemIds.has(item.id)
    ? await loadContent(catalog, item).catch(() => null)
    : null;
  return { ...createTitleDocument(item, index.deities), ...content };
}

import type { Catalog } from '@/catalog/catalog';
import { selectFestivals } from '@/catalog/catalog-state';
import type { Deity, IndexItem, SearchDocument, SearchPassage, Translation } from '@/catalog/types';
import type { Passage } from '@/scripture/passage';
import { DEFAULT_TRANSLATION_ID } from '@/scripture/translations';

import type { VerseLocation } from '../engine/types';

type DocumentContent = Pick<SearchDocument, 'aliases' | 'passages'>;

const EMPTY_CONTENT: DocumentContent = { aliases: [], passages: [] };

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
    for (const verse of chapter?.verses ?? []) {
      const location = { chapter: number, verse: verse.number };
      passages.push(createPassage(location, verse, verse.translations[DEFAULT_TRANSLATION_ID]));
    }
  }
  return { aliases, passages };
}

function loadContent(catalog: Catalog, { id, kind }: IndexItem): Promise<DocumentContent> {
  if (kind === 'text') return loadTextContent(catalog, id);
  return kind === 'mantra' ? loadMantraContent(catalog, id) : loadPoojaContent(catalog, id);
}

/**
 * For a stored item, returns the document that the host would serve. For any other, or one that
 * cannot be read, the document has only the title and the deity.
 */
export async function loadDeviceDocument(
  catalog: Catalog,
  item: IndexItem,
): Promise<SearchDocument> {
  const { id, kind, title, jaapEnabled } = item;
  const { index, storedItemIds } = catalog.store.getState();
  const deityNames = index.deities.filter((deity) => deity.id === item.deity).flatMap(listNames);
  const content = storedItemIds.has(id)
    ? await loadContent(catalog, item).catch(() => EMPTY_CONTENT)
    : EMPTY_CONTENT;
  return { id, kind, title, jaapEnabled, deityNames, ...content };
}

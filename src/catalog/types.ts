import type { components } from './api.gen';

type Schemas = components['schemas'];

export type AudioFile = Schemas['AudioFile'];
export type AudioSource = Schemas['AudioSource'];
export type CatalogIndex = Schemas['CatalogIndex'];
export type Chapter = Schemas['Chapter'];
export type DateException = Schemas['DateException'];
export type DateRule = Schemas['DateRule'];
export type DayWindow = Schemas['DayWindow'];
export type Deity = Schemas['Deity'];
export type EmblemId = Schemas['EmblemId'];
export type Festival = Schemas['Festival'];
export type IllustrationId = Schemas['IllustrationId'];
export type IndexItem = Schemas['IndexItem'];
export type Kind = Schemas['Kind'];
export type LocalizedText = Schemas['LocalizedText'];
export type Mantra = Schemas['Mantra'];
export type Occasion = Schemas['Occasion'];
export type OriginalLanguage = Schemas['OriginalLanguage'];
export type Pooja = Schemas['Pooja'];
export type PoojaCategory = Schemas['PoojaCategory'];
export type Provenance = Schemas['Provenance'];
export type SamagriItem = Schemas['SamagriItem'];
export type SankalpPurpose = Schemas['SankalpPurpose'];
export type SearchDocument = Schemas['SearchDocument'];
export type SearchDocuments = Schemas['SearchDocuments'];
export type SearchPassage = Schemas['SearchPassage'];
export type Step = Schemas['Step'];
export type Text = Schemas['Text'];
export type TextCategory = Schemas['TextCategory'];
export type TieBreak = Schemas['TieBreak'];
export type TimeOfDay = Schemas['TimeOfDay'];
export type Translation = Schemas['Translation'];
export type Verse = Schemas['Verse'];
export type VerseLabel = Schemas['VerseLabel'];
export type Word = Schemas['Word'];

export type Entity = Pooja | Mantra | Text | Festival;

/** An entity with its index item, at the same version. */
export interface CatalogEntry {
  item: IndexItem;
  entity: Entity;
}

export type ChapterOutline = Omit<Chapter, 'verses'> & { verseCount: number };

/** A text without its verses and clips. */
export type TextOutline = Omit<Text, 'chapters' | 'audioFiles'> & { chapters: ChapterOutline[] };

/** A chapter with the clips of its own verses. */
export type TextChapter = Chapter & { audioFiles: AudioFile[] };

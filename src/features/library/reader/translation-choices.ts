import type { TextOutline } from '@/catalog/types';

import { KIDS_TRANSLATION_ID } from '../text-items';

type Outline = Pick<TextOutline, 'translations'>;

export type TranslationChoice = Outline['translations'][number];

/** Empty unless there is a choice. The children's meaning belongs to the Kids section. */
export function listTranslationChoices({ translations }: Outline): TranslationChoice[] {
  const choices = translations.filter(({ id }) => id !== KIDS_TRANSLATION_ID);
  return choices.length > 1 ? choices : [];
}

export function findChosenTranslation(
  outline: Outline,
  translationId: string,
): TranslationChoice | undefined {
  const choices = listTranslationChoices(outline);
  return choices.find(({ id }) => id === translationId) ?? choices[0];
}

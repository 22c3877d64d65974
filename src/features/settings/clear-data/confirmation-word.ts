import type { Language } from '@/store/settings';

/** The Hindi word has no nukta or nasal sign, which people type in several ways. */
export const CONFIRMATION_WORDS: Record<Language, string> = { en: 'CLEAR', hi: 'मिटाओ' };

/** Each word in the other script, as a transliterating keyboard or its user writes it. */
const TRANSLITERATED_WORDS = ['क्लियर', 'MITAO'];

/** Accepts the word of either language, in any case and with any surrounding spaces. */
export function isConfirmationWord(text: string): boolean {
  // Hindi keyboards insert invisible joiners.
  const word = text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toUpperCase();
  return [...Object.values(CONFIRMATION_WORDS), ...TRANSLITERATED_WORDS].includes(word);
}

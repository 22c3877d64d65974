import type { OriginalLanguage } from '@/catalog/types';

import { spellLetter, splitIastLetters, WORD_PATTERN } from './easy-spelling';

/** The `ei` of "mein" is one vowel. */
const HINDI_SOUND_PATTERN = /aa|ee|oo|ai|au|ei(?=n$)|chh|[kgcjtdpbs]h|\p{L}/giu;
/** Also matches `ri` and `li`, the spellings of the vowels ṛ and ḷ. */
const VOWEL_PATTERN = /[aeiou]$/i;
/** Two consonants that can begin a syllable: kṣ, or any before a semivowel. */
const ONSET_PAIR_PATTERN = /(?:ksh|[yrlvw])$/;
const LONG_VOWEL_SPELLINGS: Record<string, string> = { ā: 'aa', ī: 'ee', ū: 'oo', ṝ: 'ree' };
const WORD_SEPARATOR = '  ';

function splitSounds(word: string, language: OriginalLanguage): string[] {
  if (language === 'hi') return word.match(HINDI_SOUND_PATTERN) ?? [];
  const letters = splitIastLetters(word);
  return letters
    .map((letter, index) => LONG_VOWEL_SPELLINGS[letter] ?? spellLetter(letter, index, letters))
    .filter((sound) => sound !== '');
}

/** How many of the `consonants` between two vowels begin the second syllable: kar-ma, man-tra. */
function countOnsetConsonants(consonants: string[]): number {
  const endsInOnsetPair = ONSET_PAIR_PATTERN.test(consonants.join(''));
  return consonants.length > 2 && endsInOnsetPair ? 2 : Math.min(1, consonants.length);
}

function groupIntoSyllables(sounds: string[]): string[] {
  const vowelIndexes = sounds.flatMap((sound, index) => (VOWEL_PATTERN.test(sound) ? index : []));
  if (vowelIndexes.length === 0) return [sounds.join('')];
  const startIndexes = vowelIndexes.map((vowelIndex, syllableIndex) => {
    const previousVowelIndex = vowelIndexes[syllableIndex - 1];
    if (previousVowelIndex === undefined) return 0;
    return vowelIndex - countOnsetConsonants(sounds.slice(previousVowelIndex + 1, vowelIndex));
  });
  return startIndexes.map((startIndex, syllableIndex) =>
    sounds.slice(startIndex, startIndexes[syllableIndex + 1]).join(''),
  );
}

/**
 * Returns the syllables of each word of a `transliteration` line, in easy spelling. Sanskrit's long
 * vowels are doubled, since their length is what a learner cannot otherwise see.
 */
function splitSyllables(line: string, language: OriginalLanguage): string[][] {
  const words: string[] = line.match(WORD_PATTERN) ?? [];
  return words.map((word) => groupIntoSyllables(splitSounds(word, language)));
}

/** "om na-mah shi-vaa-ya", with two spaces between words. */
export function formatSyllables(line: string, language: OriginalLanguage): string {
  return splitSyllables(line, language)
    .map((syllables) => syllables.join('-'))
    .join(WORD_SEPARATOR);
}

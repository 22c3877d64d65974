/** `table` is a space-separated list of `characters:spelling` pairs. */
function parseSpellingTable(table: string): ReadonlyMap<string, string> {
  return new Map(
    table.split(' ').flatMap((pair) => {
      const [characters = '', spelling = ''] = pair.split(':');
      return Array.from(characters, (character) => [character, spelling] as const);
    }),
  );
}

const CONSONANTS = parseSpellingTable(
  'क:k ख:kh ग:g घ:gh चछ:ch ज:j झ:jh टत:t ठथ:th डद:d ढध:dh ङञणन:n प:p फ:ph ब:b भ:bh म:m ' +
    'य:y र:r लळ:l व:v शष:sh स:s ह:h',
);
/** Each replaces the inherent vowel of the preceding consonant. The last one is the virama. */
const VOWEL_SIGNS = parseSpellingTable('ा:a िी:i ुू:u ृॄ:ri ॢ:li ेॅॆ:e ै:ai ोॉॊ:o ौ:au ्:');
const OTHER_LETTERS = parseSpellingTable(
  'अआ:a इई:i उऊ:u ऋॠ:ri ऌ:li एऍऎ:e ऐ:ai ओऑऒ:o औ:au ॐ:om ंँ:ṃ ः:',
);

const ASCII_WORD_PATTERN = /^\w*$/;
/** Anything but ASCII and the Devanagari letters that have no nukta built in. */
const DECOMPOSABLE_PATTERN = /[^\w\u0900-\u0928\u092a-\u0930\u0932\u0933\u0935-\u0957]/;
/** Latin diacritics, Vedic accents, the nukta, joiners, the avagraha and apostrophes. */
const IGNORED_MARK_PATTERN = /[\u0300-\u036f]|[\u0951-\u0954]|\u093c|\u200c|\u200d|[ऽ'’]/g;
const DEVANAGARI_ZERO_CODE = 0x966;

function romanizeLetters(word: string): string {
  let spelling = '';
  let inherentVowel = '';
  for (const character of word) {
    const consonant = CONSONANTS.get(character);
    spelling +=
      VOWEL_SIGNS.get(character) ??
      inherentVowel + (consonant ?? OTHER_LETTERS.get(character) ?? character);
    inherentVowel = consonant ? 'a' : '';
  }
  return spelling + inherentVowel;
}

/** Spells a word of Devanagari, IAST or plain Latin as it is typed on an English keyboard. */
export function romanizeWord(word: string): string {
  if (ASCII_WORD_PATTERN.test(word)) return word.toLowerCase();
  // Hermes on Android calls into Java to normalize, so most words skip it.
  const letters = (DECOMPOSABLE_PATTERN.test(word) ? word.normalize('NFD').toLowerCase() : word)
    .replaceAll('r\u0323', 'ri')
    .replace(/m[\u0323\u0307]/g, 'ṃ')
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO_CODE))
    // Hindi's में, हैं and देवों end in a nasal vowel, not in a consonant.
    .replace(/(े|ै|ो|ए)(?:ं|ँ)$/, '$1');
  return romanizeLetters(letters)
    .replace(/ṃ(?=[pb]|$)/g, 'm')
    .replaceAll('ṃ', 'n');
}

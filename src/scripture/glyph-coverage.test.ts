import { readdirSync, readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import { en } from '@/locales/en';
import { hi } from '@/locales/hi';
import { FONT_ASSETS } from '@/styles/fonts';
import { TEXT_VARIANTS } from '@/styles/typography';

import { getTransliteration } from './easy-spelling';
import { formatSyllables } from './syllables';

// fontkit creates an ASCII decoder as it loads, and Expo's TextDecoder accepts only UTF-8.
globalThis.TextDecoder = TextDecoder;
const { create: createFont } = jest.requireActual('fontkit');

const CATALOG_DIRECTORY = 'build/catalog';
const FONT_FILES = {
  sans400: 'noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular',
  sans500: 'noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium',
  sans600: 'noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold',
  sans700: 'noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold',
  serif400: 'noto-serif-devanagari/400Regular/NotoSerifDevanagari_400Regular',
  serif500: 'noto-serif-devanagari/500Medium/NotoSerifDevanagari_500Medium',
  serif600: 'noto-serif-devanagari/600SemiBold/NotoSerifDevanagari_600SemiBold',
  italic400: 'noto-serif/400Regular_Italic/NotoSerif_400Regular_Italic',
};
const TRANSLITERATION_FAMILY = TEXT_VARIANTS.transliteration.fontFamily;
const TEXT_FAMILIES = Object.keys(FONT_ASSETS).filter((name) => name !== TRANSLITERATION_FAMILY);

/** Separates the transliterated passages from the other text. Aliases are searched, never shown. */
function readCatalogFile(source) {
  const passages = [];
  const document = JSON.parse(readFileSync(`${CATALOG_DIRECTORY}/${source}`, 'utf8'));
  const text = JSON.stringify(document, function omitPassages(key, value) {
    if (key !== 'transliteration') return key === 'aliases' ? undefined : value;
    passages.push({ language: this.language ?? 'sa', transliteration: value });
    return undefined;
  });
  return { source, text, passages };
}

const catalogFiles = readdirSync(CATALOG_DIRECTORY, { recursive: true })
  .filter((path) => path.endsWith('.json') && path !== 'search-index.json')
  .map(readCatalogFile);

function formatPassages(formatPassage) {
  return catalogFiles.map(({ source, passages }) => ({
    source,
    text: passages.map(formatPassage).join('').replaceAll('\n', ''),
  }));
}

/** Maps each character of `texts` to the sources that contain it. */
function indexCharacters(texts) {
  const sourcesByCharacter = new Map();
  for (const { source, text } of texts) {
    for (const character of new Set(text)) {
      if (!sourcesByCharacter.has(character)) sourcesByCharacter.set(character, []);
      sourcesByCharacter.get(character).push(source);
    }
  }
  return sourcesByCharacter;
}

function listMissingGlyphs(families, texts) {
  const sourcesByCharacter = indexCharacters(texts);
  return families.flatMap((family) => {
    const fontPath = require.resolve(`@expo-google-fonts/${FONT_FILES[family]}.ttf`);
    const font = createFont(readFileSync(fontPath));
    return [...sourcesByCharacter]
      .filter(([character]) => !font.hasGlyphForCodePoint(character.codePointAt(0)))
      .map(([character, sources]) => `${family} lacks "${character}" of ${sources.join(', ')}`);
  });
}

test('a missing glyph is reported with its source', () => {
  const missingGlyphs = listMissingGlyphs(['sans400'], [{ source: 'title', text: 'oṃ' }]);

  expect(missingGlyphs).toEqual(['sans400 lacks "ṃ" of title']);
});

test("the text fonts cover the catalog's originals, titles and prose", () => {
  expect(catalogFiles.length).toBeGreaterThan(1);
  expect(listMissingGlyphs(TEXT_FAMILIES, catalogFiles)).toEqual([]);
});

test.each(['iast', 'easy'])('the transliteration font covers the %s style', (style) => {
  const texts = formatPassages((passage) => getTransliteration(passage, style));

  expect(listMissingGlyphs([TRANSLITERATION_FAMILY], texts)).toEqual([]);
});

test('the text fonts cover the syllables of every passage', () => {
  const texts = formatPassages(({ transliteration, language }) =>
    formatSyllables(transliteration, language),
  );

  expect(listMissingGlyphs(TEXT_FAMILIES, texts)).toEqual([]);
});

test('the easy spelling of every passage is ASCII', () => {
  const texts = formatPassages((passage) => getTransliteration(passage, 'easy'));

  expect([...indexCharacters(texts)].filter(([character]) => character > '~')).toEqual([]);
});

test('the text fonts cover the translations of the interface', () => {
  const texts = Object.entries({ en, hi }).flatMap(([language, namespaces]) =>
    Object.entries(namespaces).map(([namespace, strings]) => ({
      source: `${language}/${namespace}.json`,
      text: JSON.stringify(strings),
    })),
  );

  expect(listMissingGlyphs(TEXT_FAMILIES, texts)).toEqual([]);
});

import { createI18n } from '@/locales/i18n';

import { chooseScriptureVariant } from './scripture-variant';
import { chooseMeaningText, getVerseMeaning } from './translations';
import { formatVerseLabel, listVerseReferences } from './verse-references';

const SIMPLE_MEANING = { hi: 'सरल अर्थ', en: 'Simple meaning' };
const SHLOKA = { language: 'sa', transliteration: 'oṃ', translations: { simple: SIMPLE_MEANING } };
const createHindiVerse = (label) => ({ language: 'hi', transliteration: 'Jai', label });

function listLabels(verses, { language = 'en', chapterCount = 1 } = {}) {
  const t = createI18n(language).getFixedT(language, 'scripture');
  const references = listVerseReferences({ number: 2, verses }, chapterCount);
  return references.map((reference) => formatVerseLabel(t, reference));
}

test('each label is counted by itself', () => {
  const verses = ['doha', 'doha', 'chaupai', 'chaupai', 'doha'].map(createHindiVerse);

  expect(listLabels(verses)).toEqual(['Doha 1', 'Doha 2', 'Chaupai 1', 'Chaupai 2', 'Doha 3']);
});

test('a refrain and the only verse with its label have no number', () => {
  const verses = ['doha', 'refrain', undefined, 'refrain'].map(createHindiVerse);

  expect(listLabels(verses, { language: 'hi' })).toEqual(['दोहा', 'टेक', 'पद 1', 'टेक']);
});

test('a text of several chapters names the chapter too', () => {
  const labels = listLabels(Array(47).fill(SHLOKA), { chapterCount: 18 });

  expect(labels.at(-1)).toBe('Verse 2.47');
});

test('the chosen translation is used where the verse has it, and the simple one elsewhere', () => {
  const literal = { hi: 'शब्दशः अर्थ', en: 'Literal meaning' };
  const verse = { ...SHLOKA, translations: { simple: SIMPLE_MEANING, literal } };

  expect(getVerseMeaning(verse, 'literal')).toEqual(literal);
  expect(getVerseMeaning(SHLOKA, 'literal')).toEqual(SIMPLE_MEANING);
});

test("a katha's Hindi is its original", () => {
  const translations = { simple: { en: 'There was a king.' } };

  const meaning = getVerseMeaning({ original: 'एक राजा था।', transliteration: '', translations });

  expect(meaning).toEqual({ hi: 'एक राजा था।', en: 'There was a king.' });
});

test.each([
  [SIMPLE_MEANING, 'hi', { text: 'सरल अर्थ', language: 'hi' }],
  [{ en: 'Meaning' }, 'hi', { text: 'Meaning', language: 'en' }],
  [{ hi: 'अर्थ', en: '' }, 'en', { text: 'अर्थ', language: 'hi' }],
])('%j read in %s gives %j', (meaning, language, expectedChoice) => {
  expect(chooseMeaningText(meaning, language)).toEqual(expectedChoice);
});

test.each([
  ['जय कपीस तिहुँ लोक उजागर॥', 'scripture'],
  ['कर्मण्येवाधिकारस्ते मा फलेषु कदाचन।', 'scriptureCompact'],
])('a verse whose longest line is %s is set in %s', (line, expectedVariant) => {
  expect(chooseScriptureVariant(['ॐ', line])).toBe(expectedVariant);
});

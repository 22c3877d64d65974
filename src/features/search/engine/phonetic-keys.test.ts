import { createHash } from 'node:crypto';

import { generateSegments, INDEX_FORMAT_VERSION } from './index-segments';
import { foldPhrase, foldWord, splitWords } from './phonetic-keys';

const EQUAL_SPELLINGS = [
  'laxmi lakshmi Lakṣmī LAKSHMEE लक्ष्मी लक्षमी',
  'puja pooja pūjā पूजा',
  'aarti arti arati aarthi आरती',
  'shiv shiva siva Śiva शिव',
  'krishna krushna krsna kṛṣṇa कृष्ण',
  'gyan jnana jñāna ज्ञान',
  'om aum ओम ॐ',
  'namah namaha namaḥ नमः',
  'jai jay jaya जय',
  'diwali divali दिवाली',
  'mantra मंत्र मन्त्र',
  'ambe अंबे अम्बे',
  'sankalp saṃkalpa संकल्प सङ्कल्प',
  'shubham शुभं शुभम्',
  'chand चाँद चांद',
  'gadi gaadi गाडी गा\u0921\u093cी गा\u095cी',
  'phal fal फल',
  'namostu namo’stu नमोऽस्तु',
  'shakti शक्ति शक्\u200dति',
];

const foldWords = (text: string) => splitWords(text).map(foldWord);

test.each(EQUAL_SPELLINGS)('one key stands for %s', (spellings) => {
  const keys = foldWords(spellings);

  expect(keys).toEqual(spellings.split(' ').map(() => keys[0]));
});

test.each(['काली केला कुल क्लीं', 'धन दान', 'विद्या विधि', 'सत्य सती', 'gauri guru'])(
  'each of %s has its own key',
  (words) => {
    const keys = foldWords(words);

    expect([...new Set(keys)]).toEqual(keys);
  },
);

test.each([
  ['karmany evadhikaras te', 'कर्मण्येवाधिकारस्ते'],
  ['karmani eva adhikaraste', 'कर्मण्येवाधिकारस्ते'],
  ['shubhankaroti', 'शुभं करोति'],
  ['basant panchmi', 'वसंतपंचमी'],
])('"%s" has the phrase key of %s', (spelling, original) => {
  expect(foldPhrase(foldWords(spelling))).toBe(foldPhrase(foldWords(original)));
});

test('the stored form of an index changes only with INDEX_FORMAT_VERSION', () => {
  const document = {
    id: 'sample',
    kind: 'text' as const,
    title: { en: 'Shri Ganesh Aarti', hi: 'श्री गणेश जी की आरती' },
    aliases: EQUAL_SPELLINGS,
    deityNames: ['Ganesha'],
    passages: [{ chapter: 1, verse: 1, original: 'जय गणेश देवा', meanings: ['Victory to you'] }],
  };

  const json = JSON.stringify([...generateSegments([document])]);

  expect([INDEX_FORMAT_VERSION, createHash('md5').update(json).digest('hex')]).toEqual([
    2,
    '124054956ecf86f3a9ca998e092236a1',
  ]);
});

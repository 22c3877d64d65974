import * as fc from 'fast-check';

import { FakeRelease } from '@test/fakes/fake-release';

import { isPassageField } from './engine/field-matching';
import { highlightExcerpt, highlightTitle, type TextSegment } from './engine/highlighting';
import { listResultGroups } from './result-groups';
import { getResultPath } from './result-path';
import { buildSearchIndex, searchCatalog } from './search-index';

const release = new FakeRelease();
const searchDocuments = release.getSearchDocuments();
const catalogIndex = buildSearchIndex(searchDocuments);

function listResults(query: string, index = catalogIndex) {
  return Object.values(searchCatalog(index, query))
    .flat()
    .sort((left, right) => left.rank - right.rank);
}

const listIds = (query: string, index = catalogIndex) =>
  listResults(query, index).map(({ id }) => id);

/** Each entry of `overridesById` becomes a text that has no other searchable word. */
function buildTestIndex(overridesById: Record<string, object>) {
  const documents = Object.entries(overridesById).map(([id, overrides]) => ({
    id,
    kind: 'text' as const,
    title: { en: '', hi: '' },
    aliases: [],
    deityNames: [],
    passages: [],
    ...overrides,
  }));
  return buildSearchIndex({ version: 1, documents });
}

const createPassages = (original: string) => [{ chapter: 1, verse: 1, original, meanings: [] }];

describe('spelling', () => {
  test.each([
    ['lakshmi', 'laxmi'],
    ['lakshmi', 'Lakṣmī'],
    ['lakshmi', 'लक्ष्मी'],
    ['pooja', 'puja'],
    ['aarti', 'arti'],
    ['shiva', 'shiv'],
  ])('%s and %s find the same items in the same order', (spelling, otherSpelling) => {
    const ids = listIds(spelling);

    expect(ids.length).toBeGreaterThan(10);
    expect(listIds(otherSpelling)).toEqual(ids);
  });

  test('"karmanye vadhikaraste" finds Gita 2.47 wherever the spaces are', () => {
    const letters = [...'karmanyevadhikaraste'];
    const separators = fc.tuple(...letters.map(() => fc.constantFrom('', '', ' ')));

    fc.assert(
      fc.property(separators, (spaces) => {
        const query = letters.map((letter, index) => letter + spaces[index]).join('');
        expect(searchCatalog(catalogIndex, query).texts[0]).toMatchObject({
          id: 'bhagavad-gita',
          location: { chapter: 2, verse: 47 },
        });
      }),
    );
  });

  test.each([
    ['en', 'abcdefghijklmnopqrstuvwxyz'],
    ['hi', 'कगचजतदनपबमयरलवसहािीुूेो'],
  ])('a title in %s with one wrong letter still finds its item', (language, alphabet) => {
    fc.assert(
      fc.property(
        fc.constantFrom(...searchDocuments.documents.map(({ id, title }) => [id, title[language]])),
        fc.nat(),
        fc.constantFrom(...alphabet),
        ([id, title], position, letter) => {
          const letters = [...title.matchAll(/[\p{L}\p{M}]/gu)];
          const { index } = letters[position % letters.length];
          expect(listIds(title.slice(0, index) + letter + title.slice(index + 1))).toContain(id);
        },
      ),
    );
  });

  test('काली matches neither केला nor कुल', () => {
    const index = buildTestIndex({
      banana: { title: { en: 'Kela', hi: 'केला' }, passages: createPassages('केला') },
      family: { title: { en: 'Kul', hi: 'कुल' }, passages: createPassages('कुल') },
    });

    expect(listIds('काली', index)).toEqual([]);
    expect(listIds('केला', index)).toEqual(['banana']);
  });

  test.each([
    ['an everyday name', 'new car', 'vahan-pooja'],
    ['another name of the deity', 'ganpati arti', 'ganesh-aarti'],
    ['an appended word', 'hanuman chalisa lyrics in hindi', 'hanuman-chalisa'],
    ['a Hindi title in Latin letters', 'karva chauth vrat katha', 'karwa-chauth-katha'],
    ['a synonym', 'karwachauth ki kahani', 'karwa-chauth-katha'],
    ['an unfinished word', 'hanuman chal', 'hanuman-chalisa'],
    ['joined words', 'hanumanchalisa', 'hanuman-chalisa'],
    ['joined words of different names', 'vinayakchalisa', 'ganesh-chalisa'],
    ['a split word', 'maha mrityunjay mantra', 'mahamrityunjaya-mantra'],
    ['an attached honorific', 'ganeshji ki aarti', 'ganesh-aarti'],
    ['a vowel spelt as it is sung', 'nase rog hare sab peera', 'hanuman-chalisa'],
    ['a question', 'how to do diwali pooja at home', 'diwali-lakshmi-pooja'],
    ['swapped letters', 'siva chalsia', 'shiv-chalisa'],
  ])('%s, as in "%s", finds %s first', (_, query, expectedId) => {
    expect(listIds(query)[0]).toBe(expectedId);
  });
});

describe('verses', () => {
  test.each([
    ['gita 2.47', 2, 47],
    ['गीता २.४७', 2, 47],
    ['18:66', 18, 66],
    ['geeta chapter 4 shlok 7', 4, 7],
    ['gita adhyay 12', 12, 1],
    ['यदा यदा ही धर्मस्य', 4, 7],
    ['karmanye vadikarasne ma faleshu', 2, 47],
    ['worn out clothes', 2, 22],
    ['dhyan yog', 6, 1],
    ['ध्यानयोग', 6, 1],
    ['path of knowledge', 2, 1],
    ['gita karma yoga', 3, 1],
  ])('"%s" finds Gita %i.%i', (query, chapter, verse) => {
    expect(listResults(query)[0]).toMatchObject({
      id: 'bhagavad-gita',
      location: { chapter, verse },
    });
  });

  test('a verse number that does not exist finds the text by its title', () => {
    const [result] = listResults('gita 2.99');

    expect([result.id, result.location]).toEqual(['bhagavad-gita', undefined]);
  });

  test('a pasted chapter finds the verse with which it begins', () => {
    const { verses } = release.getEntity('bhagavad-gita').chapters[11];

    const [result] = listResults(
      verses
        .slice(4)
        .map((verse) => verse.original)
        .join('\n'),
    );

    expect(result.location).toEqual({ chapter: 12, verse: 5 });
  });

  test.each(['karma yoga', 'karmyog', 'कर्म योग', 'path of action'])(
    '"%s" finds the chapter of that name before a verse that has the words',
    (query) => {
      const passages = [
        {
          chapter: 1,
          verse: 2,
          original: 'कर्मयोगेन योगिनाम्',
          meanings: ['For yogis there is the path of action.'],
        },
        { chapter: 3, verse: 1, original: 'ज्यायसी', meanings: ['The Path of Action', 'कर्मयोग'] },
      ];

      const [result] = listResults(query, buildTestIndex({ gita: { passages } }));

      expect(result.location).toEqual({ chapter: 3, verse: 1 });
    },
  );

  test('one word of a chapter name is not an exact match', () => {
    const result = listResults('knowledge').find(({ id }) => id === 'bhagavad-gita');

    expect(result.isExact).toBeUndefined();
  });

  test.each(['राम', 'सीता', 'गंगा'])('no excerpt of a verse for %s is in English', (query) => {
    const fields = listResults(query)
      .map(({ field }) => field)
      .filter(isPassageField);

    expect(fields.length).toBeGreaterThan(3);
    expect(fields.filter(({ text }) => /[a-z]/.test(text))).toEqual([]);
  });

  test('an item with many matching verses has one result', () => {
    expect(listIds('arjuna').filter((id) => id === 'bhagavad-gita')).toHaveLength(1);
  });
});

describe('ranking', () => {
  test('a title ranks above an alias, a deity and a verse, in that order', () => {
    const index = buildTestIndex({
      byVerse: { passages: createPassages('सूर्य') },
      byDeity: { deityNames: ['Surya'] },
      byAlias: { aliases: ['surya vandana'] },
      byTitle: { title: { en: 'Sunday Morning Surya Arghya', hi: '' } },
    });

    expect(listIds('surya', index)).toEqual(['byTitle', 'byAlias', 'byDeity', 'byVerse']);
  });

  test.each(['surya', 'bhaskaraya namah'])(
    'a jaap mantra ranks above an equal step mantra for "%s"',
    (query) => {
      const mantra = {
        kind: 'mantra',
        title: { en: 'Surya', hi: '' },
        passages: createPassages('भास्कराय नमः'),
      };
      const index = buildTestIndex({ step: mantra, jaap: { ...mantra, jaapEnabled: true } });

      expect(listIds(query, index)).toEqual(['jaap', 'step']);
    },
  );

  test('a query that matches only in part says so', () => {
    expect(listResults('hanuman chalisa gulshan')[0]).toMatchObject({
      id: 'hanuman-chalisa',
      isPartial: true,
    });
  });

  test('a type of content is not enough for a partial match', () => {
    expect(listIds('xyzzy pooja')).toEqual([]);
  });

  test.each([
    ['hanuman', 'poojas'],
    ['gayatri mantra', 'mantras'],
    ['satyanarayan katha', 'texts'],
  ])('the first group for "%s" is %s', (query, expectedGroup) => {
    expect(listResultGroups(searchCatalog(catalogIndex, query))[0]).toBe(expectedGroup);
  });
});

describe('unusual input', () => {
  test.each([
    '"shiv chalisa"',
    "'shiv chalisa'",
    'shiv%chalisa%',
    'shiv-chalisa',
    '🙏 shiv chalisa 🔱',
    '(shiv) [chalisa\\*',
  ])('%s finds what the plain words find', (query) =>
    expect(listIds(query)).toEqual(listIds('shiv chalisa')),
  );

  test.each(['', '  ', '"', '%', '-', '🙏', '्', '\ud83d'])('%j finds nothing', (query) => {
    expect(searchCatalog(catalogIndex, query)).toEqual({ poojas: [], mantras: [], texts: [] });
  });

  test('no string causes an error or a repeated item', () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom(...'aehmrs 2.कमां्ँ़ऽ'),
    );

    fc.assert(
      fc.property(fc.string({ unit, maxLength: 30 }), (query) => {
        const ids = listIds(query);
        expect([...new Set(ids)]).toEqual(ids);
      }),
    );
  });
});

describe('highlighting', () => {
  const markMatches = (segments: TextSegment[]) =>
    segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

  test.each([
    ['laxmi', 'श्री लक्ष्मी जी की आरती', 'श्री [लक्ष्मी] जी की आरती'],
    ['हनु', 'श्री हनुमान चालीसा', 'श्री [हनुमान] चालीसा'],
    ['laxmi', 'Mahalakshmi Ashtakam', '[Mahalakshmi] Ashtakam'],
    ['shivtandav', 'Shiv Tandav Stotram', '[Shiv] [Tandav] Stotram'],
    ['hanumon', 'Hanuman Aarti', '[Hanuman] Aarti'],
  ])('"%s" marks whole words of %s', (queryText, title, expectedText) => {
    const [{ query }] = listResults(queryText);

    expect(markMatches(highlightTitle(title, query))).toBe(expectedText);
  });

  test.each([
    ['ma phaleshu kadachana', '…[मा] [फलेषु] [कदाचन]। मा कर्म'],
    ['महावीर जब नाम', '[महाबीर] [जब] [नाम] सुनावै'],
    ['mahavir jab naam', '[Mahabeer] [jab] [naam] suna'],
  ])('the excerpt for "%s" begins near the match', (queryText, expectedStart) => {
    const [result] = listResults(queryText);

    const excerpt = markMatches(highlightExcerpt(result, result.query));

    expect(excerpt.slice(0, expectedStart.length)).toBe(expectedStart);
  });
});

test.each([
  ['vahan pooja', '/pooja/vahan-pooja'],
  ['sankalp havan', '/havan/sankalp-havan'],
  ['gayatri mantra', '/counter/gayatri-mantra'],
  ['kubera mantra', '/mantra/kubera-mantra'],
  ['hanuman chalisa', '/reader/hanuman-chalisa'],
  ['jai hanuman gyan gun sagar', '/reader/hanuman-chalisa?chapter=1&verse=3'],
  ['bhagavad gita', '/text/bhagavad-gita'],
  ['karmanye vadhikaraste', '/reader/bhagavad-gita?chapter=2&verse=47'],
])('the first result for "%s" opens %s', (query, expectedPath) => {
  const [{ id, location }] = listResults(query);

  expect(getResultPath(release.findItem(id), location)).toBe(expectedPath);
});

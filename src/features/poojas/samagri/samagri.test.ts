import { createI18n } from '@/locales/i18n';

import { countChecks } from './samagri-groups';
import { formatShoppingList } from './shopping-list';

const POOJA = {
  title: { en: 'Ganesh Pooja', hi: 'गणेश पूजा' },
  samagri: [
    {
      id: 'durva',
      name: { en: 'Durva grass', hi: 'दूर्वा' },
      quantity: { en: '21 shoots', hi: '21 तिनके' },
      substitute: { en: 'Akshat', hi: 'अक्षत' },
      isEssential: false,
    },
    {
      id: 'ghee',
      name: { en: 'Ghee', hi: 'घी' },
      quantity: { en: '3 tbsp', hi: '3 चम्मच' },
      isEssential: true,
    },
  ],
};

const formatList = (language, checkedItemIds) =>
  formatShoppingList(
    POOJA,
    new Set(checkedItemIds),
    language,
    createI18n(language).getFixedT(language, 'poojas'),
  );

test('the list has essentials first, with quantities and substitutes', () => {
  expect(formatList('en', []).split('\n')).toEqual([
    'Ganesh Pooja: shopping list',
    '',
    'Essential',
    '• Ghee: 3 tbsp',
    '',
    'Optional',
    '• Durva grass: 21 shoots',
    '   Or: Akshat',
  ]);
});

test('the Hindi list omits a checked item and its empty group', () => {
  expect(formatList('hi', ['ghee']).split('\n')).toEqual([
    'गणेश पूजा: ख़रीदारी की सूची',
    '',
    'हो सके तो',
    '• दूर्वा: 21 तिनके',
    '   न मिले तो: अक्षत',
  ]);
});

test('a checked item that left the catalog is not counted', () => {
  expect(countChecks(POOJA.samagri, new Set(['ghee', 'removed']))).toEqual({
    checkedCount: 1,
    itemCount: 2,
  });
});

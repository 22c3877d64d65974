import { en } from './en';
import { hi } from './hi';

function flattenStrings(value, path = '') {
  if (typeof value === 'string') return [[path, value]];
  return Object.entries(value).flatMap(([key, child]) => flattenStrings(child, `${path}.${key}`));
}

test('Hindi and English have the same keys', () => {
  const listKeys = (resources) => flattenStrings(resources).map(([path]) => path);

  expect(listKeys(hi).sort()).toEqual(listKeys(en).sort());
});

test('no Hindi string contains a Latin word', () => {
  const stringsWithLatin = flattenStrings(hi).filter(([, text]) =>
    /[a-z]/i.test(text.replace(/\{\{.*?\}\}|<.*?>/g, '')),
  );

  expect(stringsWithLatin).toEqual([]);
});

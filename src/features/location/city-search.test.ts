import { readDataAsset } from '@test/data-assets';

import { parseCityList } from './city-list';
import { createCityIndex, searchCities } from './city-search';

const index = createCityIndex(parseCityList(readDataAsset('cities')));

function searchLabels(query: string): string[] {
  return searchCities(index, query).map(({ name, area }) => `${name.en}, ${area.name.en}`);
}

function expectFirstResult(query: string, expectedLabel: string) {
  expect(searchLabels(query)[0]).toBe(expectedLabel);
}

test.each([
  ['banaras', 'Varanasi, Uttar Pradesh'],
  ['Benares', 'Varanasi, Uttar Pradesh'],
  ['Kashi', 'Varanasi, Uttar Pradesh'],
  ['Allahabad', 'Prayagraj, Uttar Pradesh'],
  [' gurgaon ', 'Gurugram, Haryana'],
  ['BOMBAY', 'Mumbai, Maharashtra'],
  ['Bangalore', 'Bengaluru, Karnataka'],
  ['इलाहाबाद', 'Prayagraj, Uttar Pradesh'],
])('the former name "%s" finds %s first', expectFirstResult);

test.each([
  ['Edison', 'Edison, New Jersey, United States'],
  ['Brampton', 'Brampton, Ontario, Canada'],
  ['Leicester', 'Leicester, United Kingdom'],
  ['Zürich', 'Zurich, Switzerland'],
  ['Badrinath', 'Badrinath, Uttarakhand'],
  ['Kedarnath', 'Kedarnath, Uttarakhand'],
  ['वाराणसी', 'Varanasi, Uttar Pradesh'],
  ['टोरंटो', 'Toronto, Ontario, Canada'],
])('the name "%s" finds %s first', expectFirstResult);

test.each([
  ['Edison, NJ', 'Edison, New Jersey, United States'],
  ['edison new jersey usa', 'Edison, New Jersey, United States'],
  ['London, ON', 'London, Ontario, Canada'],
  ['Aurangabad Bihar', 'Aurangabad, Bihar'],
  ['औरंगाबाद, बिहार', 'Aurangabad, Bihar'],
  ['हमीरपुर हिमाचल', 'Hamirpur, Himachal Pradesh'],
])('the name and area "%s" find %s first', expectFirstResult);

test.each([
  ['वृन्दावन', 'Vrindavan, Uttar Pradesh'],
  ['मुम्बई', 'Mumbai, Maharashtra'],
  ['गाजियाबाद', 'Ghaziabad, Uttar Pradesh'],
  ['रांची', 'Ranchi, Jharkhand'],
  ['लखनउ', 'Lucknow, Uttar Pradesh'],
  ['दीदवाना', 'Didwana, Rajasthan'],
  ['खगरिया', 'Khagaria, Bihar'],
  ['Haridvar', 'Haridwar, Uttarakhand'],
  ['newyork', 'New York, New York, United States'],
])('the variant spelling "%s" finds %s first', expectFirstResult);

test.each([
  ['डीडवाना', 'Didwana'],
  ['खगड़िया', 'Khagaria'],
  ['पिथौरागढ़', 'Pithoragarh'],
  ['देवबंद', 'Deoband'],
  ['कोपरगाँव', 'Kopargaon'],
  ['ज्ञानपुर', 'Gyanpur'],
  ['चंपावत', 'Champawat'],
  ['रक्सौल', 'Raxaul'],
  ['सिरोही', 'Sirohi'],
])('"%s" finds the small town of %s first', (query, expectedName) => {
  expect(searchCities(index, query)[0].name.en).toBe(expectedName);
});

test.each([
  ['Alwaye', 'Aluva, Kerala'],
  ['Shertallai', 'Cherthala, Kerala'],
  ['Kot Kapura', 'Kotkapura, Punjab'],
  ['Korwai', 'Kurwai, Madhya Pradesh'],
  ['Saint Albans, Victoria', 'St Albans, Victoria, Australia'],
])('the merged spelling "%s" finds only %s', (query, expectedLabel) => {
  expect(searchLabels(query)).toEqual([expectedLabel]);
});

test('distant towns with one Hindi name and state are distinguished by district', () => {
  const hindiNames = searchCities(index, 'शेखपुरा बिहार').map(({ name }) => name.hi);

  expect(hindiNames.slice(0, 2)).toEqual(['शेखपुरा', 'शेखपुरा (मुज़फ़्फ़रपुर)']);
});

test('an exact match precedes a prefix match on a larger city', () => {
  expect(searchLabels('Durg').slice(0, 2)).toEqual(['Durg, Chhattisgarh', 'Durgapur, West Bengal']);
});

test('a prefix match precedes a match on a later word', () => {
  expect(searchLabels('Delhi')).toEqual([
    'Delhi, Delhi',
    'Delhi Cantonment, Delhi',
    'New Delhi, Delhi',
  ]);
});

test('a Devanagari prefix finds an Indian city before a larger one abroad', () => {
  expect(searchLabels('वार').slice(0, 2)).toEqual([
    'Varanasi, Uttar Pradesh',
    'Warangal, Telangana',
  ]);
});

test('cities of one name are ordered by population', () => {
  expect(searchLabels('Gorakhpur').slice(0, 2)).toEqual([
    'Gorakhpur, Uttar Pradesh',
    'Gorakhpur, Haryana',
  ]);
});

test('a single letter returns twelve distinct cities', () => {
  expect(new Set(searchLabels('b')).size).toBe(12);
});

test.each(['', '   ', ',', '|', '.*', '\\(', '🙏', '्', 'Xyzzyq'])('"%s" finds nothing', (query) => {
  expect(searchLabels(query)).toEqual([]);
});

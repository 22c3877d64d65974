import { formatMantraPreview } from './mantra-preview';

test('a short mantra is shown whole, without its danda', () => {
  expect(formatMantraPreview('ॐ नमः शिवाय॥')).toBe('ॐ नमः शिवाय');
});

test('a long mantra is cut between two words', () => {
  expect(formatMantraPreview('वक्रतुण्ड महाकाय सूर्यकोटिसमप्रभ।')).toBe('वक्रतुण्ड महाकाय…');
});

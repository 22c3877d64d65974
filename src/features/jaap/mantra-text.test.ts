import { formatMantraPreview, joinPadas } from './mantra-text';

test('a short mantra is shown whole, without its danda', () => {
  expect(formatMantraPreview('ॐ नमः शिवाय॥')).toBe('ॐ नमः शिवाय');
});

test('a long mantra is cut between two words', () => {
  expect(formatMantraPreview('वक्रतुण्ड महाकाय सूर्यकोटिसमप्रभ।')).toBe('वक्रतुण्ड महाकाय…');
});

test('joined padas have a breaking space only between them', () => {
  const actual = joinPadas('ॐ भूर्भुवः स्वः\nभर्गो देवस्य धीमहि।\nधियो यो नः॥');

  expect(actual).toBe('ॐ\u00A0भूर्भुवः\u00A0स्वः भर्गो\u00A0देवस्य\u00A0धीमहि।\nधियो यो नः॥');
});

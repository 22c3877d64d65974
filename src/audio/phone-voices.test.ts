import { chooseVoice } from './phone-voices';

const createVoice = (id, languageTag, isEnhanced = false) => ({ id, languageTag, isEnhanced });

test('Indian English is preferred to an enhanced voice of another region', () => {
  const voices = [createVoice('american', 'en-US', true), createVoice('indian', 'en-IN')];

  expect(chooseVoice(voices, 'en').id).toBe('indian');
});

test('an enhanced voice is preferred within a region', () => {
  const voices = [createVoice('compact', 'hi-IN'), createVoice('enhanced', 'hi-IN', true)];

  expect(chooseVoice(voices, 'hi').id).toBe('enhanced');
});

test('the choice does not depend on the order of the list', () => {
  const voices = [createVoice('b', 'en-GB'), createVoice('a', 'en-US')];

  expect(chooseVoice(voices, 'en')).toBe(chooseVoice(voices.toReversed(), 'en'));
});

test('a voice of another language is never chosen', () => {
  expect(chooseVoice([createVoice('indian', 'en-IN')], 'hi')).toBeUndefined();
});

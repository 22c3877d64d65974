import { convertToEasySpelling, getTransliteration } from './easy-spelling';
import { formatSyllables } from './syllables';

test.each([
  ['karmaṇyevādhikāraste mā phaleṣu kadācana', 'karmanyevadhikaraste ma phaleshu kadachana'],
  ['oṃ namaḥ śivāya', 'om namah shivaya'],
  ['Kṛṣṇa, Śiva', 'Krishna, Shiva'],
  ['jñāna yajña', 'gyana yagya'],
  ['śaṃkara śaṅkara saṃjaya pañca saṃtoṣa', 'shankara shankara sanjaya pancha santosha'],
  ['saṃpūrṇa saṃvatsara ahiṃsā śrīṃ', 'sampurna samvatsara ahimsa shrim'],
  ['śraddhāvām̐llabhate gaṇapatim̐', 'shraddhavanllabhate ganapatim'],
  ['saṅgo’stvakarmaṇi', 'sangostvakarmani'],
  ['vāṅmaya', 'vangmaya'],
  ['chandas gacchati', 'chhandas gachchhati'],
  ['maheśvara svāhā', 'maheshwara svaha'],
  ['gandha-puṣpam\nagnimīḻe praüga', 'gandha-pushpam\nagnimile prauga'],
  ['lakṣmī'.normalize('NFD'), 'lakshmi'],
])('the easy spelling of %j is %j', (iast, expectedSpelling) => {
  expect(convertToEasySpelling(iast)).toBe(expectedSpelling);
});

test('the IAST style leaves Sanskrit as published', () => {
  expect(getTransliteration({ language: 'sa', transliteration: 'oṃ' }, 'iast')).toBe('oṃ');
});

test('Hindi as sung is not converted as if it were IAST', () => {
  const passage = { language: 'hi', transliteration: 'Shri Guru charan' };

  expect(getTransliteration(passage, 'easy')).toBe('Shri Guru charan');
});

test.each([
  ['sa', 'oṃ namaḥ śivāya', 'om na-mah shi-vaa-ya'],
  ['sa', 'karmaṇyevādhikāraste', 'kar-man-ye-vaa-dhi-kaa-ras-te'],
  ['sa', 'tryambakaṃ mṛtyor', 'tryam-ba-kam mrit-yor'],
  ['sa', 'mantra lakṣmī ūrdhva', 'man-tra laksh-mee oor-dhva'],
  ['sa', 'duḥkha saṃskṛta saṃjñā', 'duh-kha sams-kri-ta san-gyaa'],
  ['sa', 'namo’stu praüga gaurī', 'na-mos-tu pra-u-ga gau-ree'],
  ['sa', 'sarvametatkṣamasva', 'sar-va-me-tat-ksha-mas-va'],
  ['hi', 'kshan mein sei', 'kshan mein se-i'],
  ['hi', 'Jai Hanuman gyan gun sagar', 'Jai Ha-nu-man gyan gun sa-gar'],
  ['hi', 'Buddhiheen, Anjani-putra', 'Bud-dhi-heen An-ja-ni put-ra'],
  ['hi', 'Ramchandra janeu Aarti', 'Ram-chan-dra ja-ne-u Aar-ti'],
])('the %s line %j has the syllables %j', (language, line, expectedSyllables) => {
  expect(formatSyllables(line, language).split('  ')).toEqual(expectedSyllables.split(' '));
});

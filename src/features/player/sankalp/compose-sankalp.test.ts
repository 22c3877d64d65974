import { getPaksha } from '@/panchang';
import { VARANASI } from '@test/locations';

import { composeOccasionLines, composeSpeakerLines } from './compose-sankalp';

const joinLines = (lines) => lines.map((line) => line.map(({ text }) => text).join('')).join(' ');

function createOccasion({ tithi = 1, amantaMonth = 7, isAdhika = false, ...overrides }) {
  const lunarDate = { tithi, paksha: getPaksha(tithi), amantaMonth, isAdhika, vikramSamvat: 2084 };
  return {
    cityName: VARANASI.cityName,
    lunarDate,
    weekday: 2,
    monthSystem: 'purnimanta',
    ...overrides,
  };
}

function formatOccasion(options, script = 'devanagari') {
  return joinLines(composeOccasionLines(createOccasion(options), script));
}

function formatSpeaker(profile, { purpose = 'श्रीगणेशपूजनं करिष्ये', script = 'devanagari' } = {}) {
  const speaker = { userName: '', gotra: '', grammaticalGender: null, namePrompt: '(name)' };
  return joinLines(composeSpeakerLines({ ...speaker, ...profile }, purpose, script));
}

describe('the occasion', () => {
  test.each([
    ['devanagari', 'अद्य वाराणसी-क्षेत्रे कार्तिक-मासे कृष्ण-पक्षे द्वादश्यां तिथौ भौम-वासरे'],
    ['iast', 'adya Varanasi-kṣetre kārtika-māse kṛṣṇa-pakṣe dvādaśyāṃ tithau bhauma-vāsare'],
    ['easy', 'adya Varanasi-kshetre kartika-mase krishna-pakshe dvadashyam tithau bhauma-vasare'],
  ])('is written in %s', (script, expected) => {
    expect(formatOccasion({ tithi: 27 }, script)).toBe(expected);
  });

  test('highlights exactly the words that were filled in', () => {
    const parts = composeOccasionLines(createOccasion({ tithi: 27 }), 'devanagari').flat();

    const highlightedWords = parts.filter((part) => part.isFilledIn).map((part) => part.text);
    expect(highlightedWords).toEqual(['वाराणसी', 'कार्तिक', 'कृष्ण', 'द्वादश्यां', 'भौम']);
  });

  test.each([
    [1, 'प्रतिपदि', 'pratipadi'],
    [2, 'द्वितीयायां', 'dvitīyāyāṃ'],
    [3, 'तृतीयायां', 'tṛtīyāyāṃ'],
    [4, 'चतुर्थ्यां', 'caturthyāṃ'],
    [5, 'पञ्चम्यां', 'pañcamyāṃ'],
    [6, 'षष्ठ्यां', 'ṣaṣṭhyāṃ'],
    [7, 'सप्तम्यां', 'saptamyāṃ'],
    [8, 'अष्टम्यां', 'aṣṭamyāṃ'],
    [9, 'नवम्यां', 'navamyāṃ'],
    [10, 'दशम्यां', 'daśamyāṃ'],
    [11, 'एकादश्यां', 'ekādaśyāṃ'],
    [12, 'द्वादश्यां', 'dvādaśyāṃ'],
    [13, 'त्रयोदश्यां', 'trayodaśyāṃ'],
    [14, 'चतुर्दश्यां', 'caturdaśyāṃ'],
  ])('names tithi %i of each paksha as %s', (tithi, locative, iast) => {
    expect(formatOccasion({ tithi })).toContain(`शुक्ल-पक्षे ${locative} तिथौ`);
    expect(formatOccasion({ tithi: tithi + 15 })).toContain(`कृष्ण-पक्षे ${locative} तिथौ`);
    expect(formatOccasion({ tithi }, 'iast')).toContain(`śukla-pakṣe ${iast} tithau`);
  });

  test.each([
    [15, 'शुक्ल-पक्षे पूर्णिमायां तिथौ'],
    [30, 'कृष्ण-पक्षे अमावास्यायां तिथौ'],
  ])('gives tithi %i its own name', (tithi, expected) => {
    expect(formatOccasion({ tithi })).toContain(expected);
  });

  test.each([
    [1, 'चैत्र', 'अधिकचैत्र', 'caitra'],
    [2, 'वैशाख', 'अधिकवैशाख', 'vaiśākha'],
    [3, 'ज्येष्ठ', 'अधिकज्येष्ठ', 'jyeṣṭha'],
    [4, 'आषाढ', 'अधिकाषाढ', 'āṣāḍha'],
    [5, 'श्रावण', 'अधिकश्रावण', 'śrāvaṇa'],
    [6, 'भाद्रपद', 'अधिकभाद्रपद', 'bhādrapada'],
    [7, 'आश्विन', 'अधिकाश्विन', 'āśvina'],
    [8, 'कार्तिक', 'अधिककार्तिक', 'kārtika'],
    [9, 'मार्गशीर्ष', 'अधिकमार्गशीर्ष', 'mārgaśīrṣa'],
    [10, 'पौष', 'अधिकपौष', 'pauṣa'],
    [11, 'माघ', 'अधिकमाघ', 'māgha'],
    [12, 'फाल्गुन', 'अधिकफाल्गुन', 'phālguna'],
  ])('names month %i as %s, or %s', (amantaMonth, stem, adhikaStem, iast) => {
    expect(formatOccasion({ amantaMonth })).toContain(` ${stem}-मासे`);
    expect(formatOccasion({ amantaMonth }, 'iast')).toContain(` ${iast}-māse`);
    expect(formatOccasion({ amantaMonth, isAdhika: true })).toContain(` ${adhikaStem}-मासे`);
  });

  test.each([
    [{ monthSystem: 'purnimanta' }, ' चैत्र-मासे'],
    [{ monthSystem: 'amanta' }, ' फाल्गुन-मासे'],
    [{ monthSystem: 'purnimanta', isAdhika: true }, ' अधिकफाल्गुन-मासे'],
  ])('names a Krishna paksha by %j', (options, expected) => {
    expect(formatOccasion({ amantaMonth: 12, tithi: 20, ...options })).toContain(expected);
  });

  test.each([
    [1, 'सोम', 'soma'],
    [2, 'भौम', 'bhauma'],
    [3, 'बुध', 'budha'],
    [4, 'गुरु', 'guru'],
    [5, 'शुक्र', 'śukra'],
    [6, 'शनि', 'śani'],
    [7, 'रवि', 'ravi'],
  ])('names weekday %i as %s', (weekday, stem, iast) => {
    expect(formatOccasion({ weekday })).toContain(` ${stem}-वासरे`);
    expect(formatOccasion({ weekday }, 'iast')).toContain(` ${iast}-vāsare`);
  });

  test('omits the place when there is no location', () => {
    expect(formatOccasion({ cityName: undefined })).toMatch(/^अद्य आश्विन-मासे/);
  });

  test.each(['devanagari', 'easy', 'iast'])('keeps a Latin-script city in %s', (script) => {
    const cityName = { en: 'Chicago', hi: 'Chicago' };

    expect(formatOccasion({ cityName }, script)).toContain(' Chicago-');
  });
});

describe('the speaker', () => {
  test.each([
    ['masculine', 'गर्ग-गोत्रोत्पन्नः किरण-नामा अहं'],
    ['feminine', 'गर्ग-गोत्रोत्पन्ना किरण-नाम्नी अहं'],
    [null, 'गर्ग-गोत्रेण किरण-नाम्ना अहं'],
  ])('has the wording for gender %s', (grammaticalGender, expected) => {
    expect(formatSpeaker({ userName: 'किरण', gotra: 'गर्ग', grammaticalGender })).toBe(expected);
  });

  test('falls back to Kashyap and a prompt for the name', () => {
    expect(formatSpeaker({ userName: '  ' })).toBe('काश्यप-गोत्रेण (name)-नाम्ना अहं');
  });

  test('keeps the final consonant of "aham" before a vowel', () => {
    expect(formatSpeaker({}, { purpose: 'उमामहेश्वरप्रीत्यर्थं' })).toMatch(/ अहम्$/);
  });

  test('has the Sanskrit stem of a common gotra that was typed in Latin script', () => {
    expect(formatSpeaker({ gotra: ' bharadwaj ' })).toMatch(/^भारद्वाज-गोत्रेण/);
  });

  test('has a Devanagari name transliterated', () => {
    const profile = { userName: 'सुनीता', grammaticalGender: 'feminine' };

    expect(formatSpeaker(profile, { script: 'iast' })).toBe(
      'kāśyapa-gotrotpannā sunītā-nāmnī ahaṃ',
    );
  });

  test.each(['Chirag McCoy', '{{gotra}} $& <b>'])('keeps the name %s as typed', (userName) => {
    expect(formatSpeaker({ userName, gotra: 'Chandratreya' }, { script: 'easy' })).toBe(
      `Chandratreya-gotrena ${userName}-namna aham`,
    );
  });
});

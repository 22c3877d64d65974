import type { LocalizedText } from '@/catalog/types';
import type { LunarDate, MonthSystem } from '@/panchang';
import type { Settings } from '@/store/settings';
import type { IsoWeekday } from '@/time/zoned-time';

import { getGotraName } from './gotras';
import { fillTemplate, transliteratePhrase, type Phrase } from './phrase';
import { getCalendarWords } from './sanskrit-calendar';

export type SankalpProfile = Pick<Settings, 'userName' | 'gotra' | 'grammaticalGender'>;
export type SankalpScript = 'devanagari' | Settings['transliterationStyle'];

export interface SankalpSpeaker extends SankalpProfile {
  /** Stands in for an empty `userName`. */
  namePrompt: string;
}

export interface SankalpOccasion {
  cityName: LocalizedText | undefined;
  lunarDate: LunarDate;
  weekday: IsoWeekday;
  monthSystem: MonthSystem;
}

/**
 * The neutral wording uses the instrumental of characteristic (Panini 2.3.21), "with this gotra and
 * this name", in which no word agrees with the speaker.
 */
const SPEAKER_TEMPLATES = {
  masculine: ['{{gotra}}-गोत्रोत्पन्नः', '{{name}}-नामा'],
  feminine: ['{{gotra}}-गोत्रोत्पन्ना', '{{name}}-नाम्नी'],
  neutral: ['{{gotra}}-गोत्रेण', '{{name}}-नाम्ना'],
} as const;

const INITIAL_CONSONANT_PATTERN = /^[क-ह]/;

function composeLines(
  templates: string[],
  values: Partial<Record<string, string>>,
  script: SankalpScript,
): Phrase[] {
  const lines = templates.map((template) => fillTemplate(template, values));
  return script === 'devanagari' ? lines : lines.map((line) => transliteratePhrase(line, script));
}

/** The place, which is omitted without a city, and the date. */
export function composeOccasionLines(
  { cityName, lunarDate, weekday, monthSystem }: SankalpOccasion,
  script: SankalpScript,
): Phrase[] {
  const place = script === 'devanagari' ? cityName?.hi : cityName?.en;
  const templates = [
    place === undefined ? 'अद्य' : 'अद्य {{place}}-क्षेत्रे',
    '{{month}}-मासे {{paksha}}-पक्षे',
    '{{tithi}} तिथौ {{weekday}}-वासरे',
  ];
  const values = { place, ...getCalendarWords(lunarDate, weekday, monthSystem) };
  return composeLines(templates, values, script);
}

/** The gotra, the name and "I", whose final म् becomes an anusvara only before a consonant. */
export function composeSpeakerLines(
  { userName, gotra, grammaticalGender, namePrompt }: SankalpSpeaker,
  followingText: string,
  script: SankalpScript,
): Phrase[] {
  const [gotraTemplate, nameTemplate] = SPEAKER_TEMPLATES[grammaticalGender ?? 'neutral'];
  const pronoun = INITIAL_CONSONANT_PATTERN.test(followingText) ? 'अहं' : 'अहम्';
  const values = { gotra: getGotraName(gotra).hi, name: userName.trim() || namePrompt };
  return composeLines([gotraTemplate, `${nameTemplate} ${pronoun}`], values, script);
}

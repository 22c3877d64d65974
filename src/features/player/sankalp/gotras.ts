import type { LocalizedText } from '@/catalog/types';

/** By custom, the gotra of anyone who does not know their own. */
const DEFAULT_GOTRA: LocalizedText = { en: 'Kashyap', hi: 'काश्यप' };

/** Each `hi` is also the Sanskrit stem. */
export const COMMON_GOTRAS: readonly LocalizedText[] = [
  DEFAULT_GOTRA,
  { en: 'Agastya', hi: 'अगस्त्य' },
  { en: 'Angiras', hi: 'आङ्गिरस' },
  { en: 'Atri', hi: 'अत्रि' },
  { en: 'Bharadwaj', hi: 'भारद्वाज' },
  { en: 'Bhargav', hi: 'भार्गव' },
  { en: 'Garg', hi: 'गर्ग' },
  { en: 'Gautam', hi: 'गौतम' },
  { en: 'Harit', hi: 'हारीत' },
  { en: 'Jamadagni', hi: 'जमदग्नि' },
  { en: 'Katyayan', hi: 'कात्यायन' },
  { en: 'Kaundinya', hi: 'कौण्डिन्य' },
  { en: 'Kaushik', hi: 'कौशिक' },
  { en: 'Mudgal', hi: 'मुद्गल' },
  { en: 'Parashar', hi: 'पराशर' },
  { en: 'Shandilya', hi: 'शाण्डिल्य' },
  { en: 'Upamanyu', hi: 'उपमन्यु' },
  { en: 'Vashishtha', hi: 'वसिष्ठ' },
  { en: 'Vatsa', hi: 'वत्स' },
  { en: 'Vishwamitra', hi: 'विश्वामित्र' },
];

/** Matches either spelling. An empty `gotra` is the default one. */
export function findCommonGotra(gotra: string): LocalizedText | undefined {
  const spelling = gotra.trim().toLowerCase();
  if (spelling === '') return DEFAULT_GOTRA;
  return COMMON_GOTRAS.find(({ en, hi }) => en.toLowerCase() === spelling || hi === spelling);
}

/** A gotra that is not a common one stays as typed. */
export function getGotraName(gotra: string): LocalizedText {
  return findCommonGotra(gotra) ?? { en: gotra.trim(), hi: gotra.trim() };
}

// Hermes has no Intl.PluralRules, without which Hindi's singular zero would be plural.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/store/settings';

import { en } from './en';
import { hi } from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** The annotation makes a key that Hindi lacks a type error. */
const resources: Record<Language, typeof en> = { en, hi };

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { hi: 'हिन्दी', en: 'English' };

export const LANGUAGE_OPTIONS = (['hi', 'en'] as const).map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

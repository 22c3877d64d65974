import { useTranslation } from 'react-i18next';

import type { Language } from '@/store/settings';

/** The interface language, which is also the key into a catalog `{hi, en}` pair. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'hi' ? 'hi' : 'en';
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '@/store/use-settings';

import { createPanchangNames, type PanchangNames } from './panchang-names';

export function usePanchangNames(): PanchangNames {
  const { t } = useTranslation('panchang');
  const monthSystem = useSetting('monthSystem');
  return useMemo(() => createPanchangNames(t, monthSystem), [t, monthSystem]);
}

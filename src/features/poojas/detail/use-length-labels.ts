import { useTranslation } from 'react-i18next';

import type { Pooja } from '@/catalog';

/** "20 min", "21 steps", and the two joined. */
export function useLengthLabels({ durationMin, steps }: Pooja) {
  const { t } = useTranslation(['poojas', 'common']);
  const durationLabel = t('common:minutes', { minuteCount: durationMin });
  const stepCountLabel = t('stepCount', { count: steps.length });
  return { durationLabel, stepCountLabel, lengthLabel: `${durationLabel} · ${stepCountLabel}` };
}

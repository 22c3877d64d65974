import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import MalaIcon from '@assets/art/tab-mala.svg';
import { isDuringPeriod, useToday } from '@/almanac';
import { ActionButton } from '@/components';
import { getBrahmaMuhurat } from '@/panchang';
import { useTheme } from '@/styles/theme-context';

/** Renders nothing outside Brahma muhurat. */
export function MorningJaapButton() {
  const { t } = useTranslation('today');
  const { colors } = useTheme();
  const { nowMs, panchang } = useToday();
  if (!panchang || !isDuringPeriod(nowMs, getBrahmaMuhurat(panchang))) return null;

  return (
    <ActionButton
      label={t('beginMorningJaap')}
      leading={<MalaIcon width={24} height={24} color={colors.onAccent} />}
      onPress={() => router.navigate('/jaap')}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, type AppTextProps } from '@/components';
import { useLanguage } from '@/locales/use-language';

import { getStep, type PlayerState } from '../rules/player-state';

export function StepInstruction({ state, ...textProps }: AppTextProps & { state: PlayerState }) {
  const { t } = useTranslation('player');
  const language = useLanguage();
  const { instruction, isAbridged } = getStep(state);
  const [isExpanded, setIsExpanded] = useState(!isAbridged);
  if (isExpanded) return <AppText {...textProps}>{instruction[language]}</AppText>;
  return (
    <ActionButton
      variant="text"
      isCompact
      trailingIcon="chevron-down"
      label={t('showInstruction')}
      onPress={() => setIsExpanded(true)}
    />
  );
}

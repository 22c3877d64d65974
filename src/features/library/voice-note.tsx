import { useTranslation } from 'react-i18next';

import type { AudioFile } from '@/catalog';
import { AppText } from '@/components';

/** Renders nothing unless one of `audioFiles` is synthesized. */
export function VoiceNote({ audioFiles = [] }: { audioFiles?: AudioFile[] }) {
  const { t } = useTranslation('audio');
  if (audioFiles.every(({ audioSource }) => audioSource === 'recording')) return null;
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('computerGenerated')}
    </AppText>
  );
}

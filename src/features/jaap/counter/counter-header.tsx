import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Mantra } from '@/catalog';
import { IconButton, ScreenHeader } from '@/components';
import { useLanguage } from '@/locales/use-language';

import { CounterOptionsSheet } from './counter-options-sheet';

interface CounterHeaderProps {
  mantra: Mantra;
  isLocked: boolean;
  onLock(): void;
}

export function CounterHeader({ mantra, isLocked, onLock }: CounterHeaderProps) {
  const { t } = useTranslation('jaap');
  const title = mantra.title[useLanguage()];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isLocked) return <ScreenHeader title={title} leading={<View />} />;

  return (
    <>
      <ScreenHeader
        title={title}
        actions={
          <>
            <IconButton
              icon="options-outline"
              label={t('options.title')}
              onPress={() => setIsSheetOpen(true)}
            />
            <IconButton icon="lock-open-outline" label={t('lock.lock')} onPress={onLock} />
          </>
        }
      />
      <CounterOptionsSheet
        mantraId={mantra.id}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ActionButton, showToast } from '@/components';
import { useServices } from '@/services/services-context';

export function SaveTextsButton(buttonProps: { label: string; variant: 'primary' | 'tonal' }) {
  const { t } = useTranslation();
  const { mutate: saveAllTexts, isPending } = useMutation({
    mutationFn: useServices().downloads.saveAllTexts,
    onError: () => showToast({ message: t('saveFailed') }),
  });
  return (
    <ActionButton
      {...buttonProps}
      icon="arrow-down-circle-outline"
      isBusy={isPending}
      onPress={() => saveAllTexts()}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, OptionsSheet } from '@/components';
import type { TimePickerProps } from '@/platform/platform-services';

const padNumber = (value: number) => String(value).padStart(2, '0');

export function BrowserTimePicker({ value, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(`${padNumber(value.hour)}:${padNumber(value.minute)}`);
  const time = { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3, 5)) };
  return (
    <OptionsSheet isOpen title={t('chooseTime')} onClose={onCancel}>
      <input
        type="time"
        aria-label={t('chooseTime')}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ alignSelf: 'center', padding: 12, font: '28px sans500' }}
      />
      <ActionButton label={t('done')} disabled={text === ''} onPress={() => onConfirm(time)} />
    </OptionsSheet>
  );
}

import { View } from 'react-native';

import { ActionButton } from '../atoms/action-button';
import { AppText, MAX_BUTTON_TEXT_SCALE } from '../atoms/app-text';
import { OptionsSheet } from './options-sheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  onCancel(): void;
  onConfirm(): void;
}

/** Asks before an action. Cancelling is the primary button, so a stray touch changes nothing. */
export function ConfirmationSheet(props: ConfirmationSheetProps) {
  return (
    <OptionsSheet isOpen={props.isOpen} onClose={props.onCancel}>
      <View>
        <AppText role="heading" variant="title" align="center">
          {props.title}
        </AppText>
        <AppText
          variant="bodyLarge"
          color="textSecondary"
          align="center"
          maxScale={MAX_BUTTON_TEXT_SCALE}
        >
          {props.message}
        </AppText>
      </View>
      <ActionButton label={props.cancelLabel} onPress={props.onCancel} />
      <ActionButton variant="outline" label={props.confirmLabel} onPress={props.onConfirm} />
    </OptionsSheet>
  );
}

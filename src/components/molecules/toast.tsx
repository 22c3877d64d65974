import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { AppPressable } from '../atoms/app-pressable';
import { AppText } from '../atoms/app-text';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar and an action bar. */
const BOTTOM_OFFSET = 88;

interface ToastContent {
  message: string;
  /** Undo or Retry. */
  action?: { label: string; onPress(): void };
}

export function showToast(content: ToastContent) {
  Toast.show({ type: 'message', props: content });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast() {
  Toast.hide();
}

function ToastView({ message, action }: ToastContent) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <AppText color="onHero" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <AppPressable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="onHeroAccent">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastView {...props} />,
};

export function ToastHost() {
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
      visibilityTime={TOAST_DURATION_MS}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    minHeight: 56,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));

import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';

import { AppPressable } from '../atoms/app-pressable';
import { AppText, MAX_BUTTON_TEXT_SCALE } from '../atoms/app-text';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar and an action bar. */
const BOTTOM_OFFSET = 88;
/** The library's default spring ignores reduced motion. */
const INSTANT_ANIMATION = { type: 'timing', duration: 0 } as const;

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
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.toast, !isLargeText && styles.row]}>
      <AppText color="onHero" maxScale={MAX_BUTTON_TEXT_SCALE} style={styles.message}>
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
          <AppText
            variant="bodyStrong"
            color="onHeroAccent"
            align="right"
            maxScale={MAX_BUTTON_TEXT_SCALE}
          >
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
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
      visibilityTime={TOAST_DURATION_MS}
      animationConfig={isMotionReduced ? INSTANT_ANIMATION : undefined}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    minHeight: 56,
    alignSelf: 'stretch',
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.toast,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));

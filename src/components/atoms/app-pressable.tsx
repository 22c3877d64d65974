import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function AppPressable({ style, disabled, ...pressableProps }: AppPressableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.5 },
});

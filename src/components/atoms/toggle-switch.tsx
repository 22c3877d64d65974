import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { AppPressable } from './app-pressable';
import { AppText } from './app-text';

interface ToggleSwitchProps {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  maxLabelScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** A label and a switch. The whole row toggles. */
export function ToggleSwitch({
  label,
  detail,
  isOn,
  onChange,
  maxLabelScale,
  style,
}: ToggleSwitchProps) {
  const styles = useStyles();
  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={detail}
      onPress={() => onChange(!isOn)}
      style={[styles.row, style]}
    >
      <View style={styles.text}>
        <AppText variant="bodyMedium" maxScale={maxLabelScale}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="bodySmall" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  track: { width: 52, padding: 3, borderRadius: radii.full, backgroundColor: colors.borderStrong },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: radii.full, backgroundColor: colors.surface },
}));

import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Deity } from '@/catalog/types';
import { useLanguage } from '@/locales/use-language';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { AppPressable } from '../atoms/app-pressable';
import { AppText } from '../atoms/app-text';
import { Thumbnail } from '../atoms/artwork';

const MIN_OPTION_WIDTH = 68;
const START_PADDING = spacing.md;

/** Leaves half an option at the window's edge, which shows that the row scrolls. */
function calculateOptionWidth(windowWidth: number): number {
  const rowWidth = windowWidth - START_PADDING;
  return rowWidth / (Math.round(rowWidth / MIN_OPTION_WIDTH) - 0.5);
}

interface DeitySelectorProps {
  deities: readonly Deity[];
  /** Null selects "All". */
  selectedDeityId: string | null;
  onSelect(deityId: string | null): void;
  hasAllOption?: boolean;
}

/** A scrolling row of emblems. It extends over the gutter of the ScreenScrollView that holds it. */
export function DeitySelector({
  deities,
  selectedDeityId,
  onSelect,
  hasAllOption = true,
}: DeitySelectorProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const minWidth = calculateOptionWidth(useWindowDimensions().width);
  const options = [
    ...(hasAllOption ? [{ id: null, emblemId: 'om' as const, label: t('all') }] : []),
    ...deities.map(({ id, emblemId, name }) => ({ id, emblemId, label: name[language] })),
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.selector}
      contentContainerStyle={styles.options}
    >
      {options.map(({ id, emblemId, label }) => {
        const isSelected = id === selectedDeityId;
        return (
          <AppPressable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.option, { minWidth }]}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <Thumbnail artId={emblemId} size={56} />
            </View>
            <AppText
              variant={isSelected ? 'label' : 'bodySmall'}
              color={isSelected ? 'textAccent' : 'textSecondary'}
              style={styles.label}
            >
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selector: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  options: { paddingHorizontal: START_PADDING },
  option: { alignItems: 'center' },
  label: { paddingHorizontal: spacing.xs },
  ring: { padding: 2, borderRadius: radii.full, borderWidth: 2.5, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
}));

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, BackButton, Icon, SegmentedControl } from '@/components';
import { useLanguage } from '@/locales/use-language';
import type { UserLocation } from '@/store/settings';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/theme';

const VIEW_MODES = ['day', 'month'] as const;

export type ViewMode = (typeof VIEW_MODES)[number];

interface PanchangHeaderProps {
  location: UserLocation;
  viewMode: ViewMode;
  onSelectViewMode(viewMode: ViewMode): void;
}

export function PanchangHeader({ location, viewMode, onSelectViewMode }: PanchangHeaderProps) {
  const { t } = useTranslation('calendar');
  const city = location.cityName[useLanguage()];
  return (
    <View style={styles.header}>
      <BackButton />
      <AppPressable
        aria-label={t('changeLocation', { city })}
        onPress={() => router.navigate('/location')}
        style={styles.titles}
      >
        <AppText variant="subtitle" maxScale={1.3}>
          {t('title')}
        </AppText>
        <View style={styles.location}>
          <AppText
            variant="label"
            color="textAccent"
            numberOfLines={1}
            maxScale={1.3}
            style={styles.city}
          >
            {city}
          </AppText>
          <Icon name="chevron-down" size={16} color="textAccent" />
        </View>
      </AppPressable>
      <SegmentedControl
        label={t('viewModes.label')}
        options={VIEW_MODES.map((value) => ({ value, label: t(`viewModes.${value}`) }))}
        selectedValue={viewMode}
        onSelect={onSelectViewMode}
        style={styles.viewModes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: spacing.sm,
    paddingRight: spacing.gutter,
  },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingRight: spacing.sm },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  city: { flexShrink: 1 },
  viewModes: { minWidth: 152 },
});

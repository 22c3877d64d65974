import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, type ColorName } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

import { AppText } from '../atoms/app-text';
import { IconButton } from '../atoms/icon-button';

const MAX_HEADER_SCALE = 1.3;

/** Goes back, or to Today when a link opened this screen directly. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ color }: { color?: ColorName }) {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('back')} color={color} onPress={navigateBack} />;
}

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  color?: ColorName;
  /** Replaces the back button. */
  leading?: ReactNode;
  actions?: ReactNode;
}

/** Offsets the title by up to `width`, using only the space that the title leaves free. */
function TitleSpacer({ width }: { width: number }) {
  return width > 0 && <View style={{ flexGrow: 1, maxWidth: width }} />;
}

/** The header of a pushed screen. A title that fits is centred on the screen. */
export function ScreenHeader({ title, subtitle, color, leading, actions }: ScreenHeaderProps) {
  const [leadingWidth, setLeadingWidth] = useState(MIN_TOUCH_SIZE);
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);
  const textProps = { align: 'center', numberOfLines: 2, maxScale: MAX_HEADER_SCALE } as const;
  return (
    <View style={styles.header}>
      <View
        style={styles.side}
        onLayout={(event) => setLeadingWidth(event.nativeEvent.layout.width)}
      >
        {leading ?? <BackButton color={color} />}
      </View>
      <View style={styles.center}>
        <TitleSpacer width={actionsWidth - leadingWidth} />
        <View style={styles.titles}>
          {title !== undefined && (
            <AppText role="heading" variant="subtitle" color={color} {...textProps}>
              {title}
            </AppText>
          )}
          {subtitle !== undefined && (
            <AppText variant="bodySmall" color={color ?? 'textSecondary'} {...textProps}>
              {subtitle}
            </AppText>
          )}
        </View>
        <TitleSpacer width={leadingWidth - actionsWidth} />
      </View>
      <View
        style={styles.side}
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </View>
    </View>
  );
}

interface TabHeaderProps {
  tab: 'poojas' | 'jaap' | 'library' | 'sadhana';
  /** Marks the edge that scrolled content passes under. */
  hasDivider?: boolean;
  actions?: ReactNode;
}

/** The header of a tab. In English the Hindi name follows the title. */
export function TabHeader({ tab, hasDivider = false, actions }: TabHeaderProps) {
  const { t, i18n } = useTranslation();
  const { border } = useTheme().colors;
  return (
    <View style={[styles.tabHeader, { borderColor: hasDivider ? border : 'transparent' }]}>
      <View style={styles.tabTitles}>
        <AppText role="heading" variant="title">
          {t(`tabs.${tab}`)}
        </AppText>
        {i18n.language === 'en' && (
          <AppText aria-hidden variant="translation" color="textAccent" maxScale={MAX_HEADER_SCALE}>
            {t(`tabs.${tab}`, { lng: 'hi' })}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  center: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  titles: { flexShrink: 1 },
  tabHeader: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
  },
  tabTitles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});

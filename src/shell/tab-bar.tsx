import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';

import DiyaOutlineIcon from '@assets/art/tab-diya-outline.svg';
import DiyaIcon from '@assets/art/tab-diya.svg';
import LotusOutlineIcon from '@assets/art/tab-lotus-outline.svg';
import LotusIcon from '@assets/art/tab-lotus.svg';
import MalaIcon from '@assets/art/tab-mala.svg';
import { PlaybackBar } from '@/audio';
import { AppPressable, AppText, Icon, TAB_LIST_PROPS, TAB_ROLE, type IconName } from '@/components';
import { radii, spacing, type ColorName } from '@/styles/theme';
import { createThemedStyles, useTheme } from '@/styles/theme-context';

const TABS = [
  { routeName: 'index', labelKey: 'today', icon: 'sunny-outline', activeIcon: 'sunny' },
  { routeName: 'poojas', labelKey: 'poojas', icon: DiyaOutlineIcon, activeIcon: DiyaIcon },
  { routeName: 'jaap', labelKey: 'jaap', icon: MalaIcon, activeIcon: MalaIcon },
  { routeName: 'library', labelKey: 'library', icon: 'book-outline', activeIcon: 'book' },
  { routeName: 'sadhana', labelKey: 'sadhana', icon: LotusOutlineIcon, activeIcon: LotusIcon },
] as const;

function TabIcon({ icon: Source, color }: { icon: IconName | FC<SvgProps>; color: ColorName }) {
  const { colors } = useTheme();
  if (typeof Source === 'string') return <Icon name={Source} size={24} color={color} />;
  return <Source width={24} height={24} color={colors[color]} />;
}

function TabList({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string) {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      {...TAB_LIST_PROPS}
      collapsable={false}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ routeName, labelKey, icon, activeIcon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'textAccent' : 'textSecondary';
        return (
          <AppPressable
            key={routeName}
            role={TAB_ROLE}
            aria-selected={isActive}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <TabIcon icon={isActive ? activeIcon : icon} color={color} />
            </View>
            <AppText
              variant={isActive ? 'tabLabelActive' : 'tabLabel'}
              color={color}
              maxScale={1.2}
            >
              {t(`tabs.${labelKey}`)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

export function TabBar(props: BottomTabBarProps) {
  return (
    <View>
      <PlaybackBar />
      <TabList {...props} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  tab: { flex: 1, minHeight: 62, alignItems: 'center', paddingTop: spacing.sm },
  pill: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  activePill: { backgroundColor: colors.surfaceAccent },
}));

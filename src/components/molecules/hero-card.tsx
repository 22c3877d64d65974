import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ArtId } from '@/styles/artwork';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText, useTheme } from '@/styles/theme-context';

import { AppPressable } from '../atoms/app-pressable';
import { AppText, MAX_BUTTON_TEXT_SCALE } from '../atoms/app-text';
import { Artwork } from '../atoms/artwork';
import { Icon } from '../atoms/icon';
import { Glow, Mandala } from '../atoms/ornaments';

const ART_SIZE = 112;
/** Below this screen width the artwork takes less room, so that the action stays on one line. */
const NARROW_SCREEN_WIDTH = 380;
const NARROW_ART_SIZE = 96;
/** A longer title takes the smaller heading size, so that it stays clear of the artwork. */
const MAX_LARGE_TITLE_LENGTH = 13;

/** Artwork over a glow and a mandala, for deep-coloured backgrounds. */
export function HeroArt({ size, children }: { size: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.art, { width: size }]}>
      <Glow size={size * 2} />
      <Mandala size={size * 1.45} opacity={0.25} />
      {children}
    </View>
  );
}

interface HeroCardProps {
  gradient: 'maroon' | 'indigo' | 'teal';
  label: string;
  title: string;
  detail?: string;
  /** Shown as a gold pill. The whole card is the button. */
  actionLabel?: string;
  artId?: ArtId;
  /** Replaces the artwork. */
  art?: ReactNode;
  onPress(): void;
}

export function HeroCard({
  gradient,
  label,
  title,
  detail,
  actionLabel,
  artId,
  art,
  onPress,
}: HeroCardProps) {
  const styles = useStyles();
  const { gradients } = useTheme();
  const isLargeText = useIsLargeText();
  const artSize = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? NARROW_ART_SIZE : ART_SIZE;
  const titleVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <AppPressable onPress={onPress}>
      <LinearGradient colors={gradients[gradient]} start={[0, 0]} end={[1, 1]} style={styles.card}>
        <View style={styles.text}>
          <AppText variant="label" color="onHeroAccent">
            {label}
          </AppText>
          <AppText variant={titleVariant} color="onHero" numberOfLines={3}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="bodySmall" color="onHero">
              {detail}
            </AppText>
          )}
          {actionLabel !== undefined && (
            <View style={styles.pill}>
              <AppText
                variant="bodyStrong"
                color="onGradient"
                maxScale={MAX_BUTTON_TEXT_SCALE}
                style={styles.pillLabel}
              >
                {actionLabel}
              </AppText>
              <Icon name="arrow-forward" size={18} color="onGradient" />
            </View>
          )}
        </View>
        {!isLargeText && (
          <HeroArt size={artSize}>
            {art ?? (artId && <Artwork artId={artId} size={artSize} />)}
          </HeroArt>
        )}
      </LinearGradient>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  text: { flex: 1, zIndex: 1, paddingVertical: 14 },
  art: { alignItems: 'center', justifyContent: 'center' },
  pill: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.onHeroAccent,
  },
  pillLabel: { flexShrink: 1 },
}));

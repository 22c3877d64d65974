import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArtId } from '@/styles/artwork';
import { radii, spacing } from '@/styles/theme';
import { useIsLargeText, useTheme } from '@/styles/theme-context';

import { AppPressable } from '../atoms/app-pressable';
import { AppText } from '../atoms/app-text';
import { Artwork } from '../atoms/artwork';
import { Skeleton } from '../atoms/skeleton';

const TONE_COLORS = {
  accent: { text: 'textAccent', fill: 'surfaceAccent' },
  gold: { text: 'textGold', fill: 'surfaceMuted' },
} as const;

/** A longer value takes a smaller size, so that its words fit beside the artwork. */
const MAX_LARGE_VALUE_LENGTH = 9;

interface SummaryTileProps {
  label: string;
  value: string;
  detail?: string;
  artId: ArtId;
  tone: keyof typeof TONE_COLORS;
  /** Shows a skeleton instead of the content. */
  isLoading?: boolean;
  onPress(): void;
}

function TileSkeleton() {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, styles.skeleton, { backgroundColor: colors.surfaceMuted }]}>
      <Skeleton height={12} width="72%" />
      <Skeleton height={20} width="52%" />
      <Skeleton height={12} width="64%" />
    </View>
  );
}

function TileButton({ label, value, detail, artId, tone, onPress }: SummaryTileProps) {
  const { colors } = useTheme();
  const { text, fill } = TONE_COLORS[tone];
  return (
    <AppPressable onPress={onPress} style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <AppText variant="label" color={text}>
        {label}
      </AppText>
      <View style={styles.body}>
        <View style={styles.column}>
          <AppText variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'bodyStrong' : 'heading'}>
            {value}
          </AppText>
          {detail !== undefined && (
            <AppText variant="bodySmall" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
        <Artwork artId={artId} size={46} />
      </View>
    </AppPressable>
  );
}

/** A child of SummaryTileRow. */
export function SummaryTile(props: SummaryTileProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.column}>
      {props.isLoading ? <TileSkeleton /> : <TileButton {...props} />}
    </View>
  );
}

/** Lays its tiles side by side, or in one column with large text. */
export function SummaryTileRow({ children }: PropsWithChildren) {
  const flexDirection = useIsLargeText() ? 'column' : 'row';
  return <View style={{ flexDirection, gap: spacing.md }}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 102,
    gap: 2,
    paddingVertical: spacing.md,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: radii.card,
  },
  skeleton: { justifyContent: 'space-around' },
  body: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
});

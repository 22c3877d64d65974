import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArtId } from '@/styles/artwork';
import { spacing, type ColorName } from '@/styles/theme';
import type { TextVariant } from '@/styles/typography';

import { AppPressable } from '../atoms/app-pressable';
import { AppText } from '../atoms/app-text';
import { Thumbnail } from '../atoms/artwork';
import { Icon } from '../atoms/icon';

interface ContentRowProps {
  title: ReactNode;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  maxTitleLines?: number;
  detail?: ReactNode;
  detailColor?: ColorName;
  maxDetailLines?: number;
  artId?: ArtId;
  /** Replaces the thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron. It lies outside the row's own button, so it can be a control. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** One row of a RowGroup. */
export function ContentRow({
  title,
  titleVariant = 'subtitle',
  titleColor,
  maxTitleLines,
  detail,
  detailColor = 'textSecondary',
  maxDetailLines,
  artId,
  leading,
  trailing,
  onPress,
}: ContentRowProps) {
  const content = (
    <>
      {leading ?? (artId && <Thumbnail artId={artId} />)}
      <View style={styles.text}>
        <AppText variant={titleVariant} color={titleColor} numberOfLines={maxTitleLines}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="bodySmall" color={detailColor} numberOfLines={maxDetailLines}>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <AppPressable onPress={onPress} style={styles.content}>
          {content}
          {trailing === undefined && (
            <Icon name="chevron-forward" size={20} color="textSecondary" />
          )}
        </AppPressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});

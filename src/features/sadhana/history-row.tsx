import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppPressable, AppText, Icon, IconButton, RowGroupItem, Thumbnail } from '@/components';
import type { HistoryEntry } from '@/database/practice-history-repository';
import { useFormatters } from '@/locales/use-formatters';
import { usePlatform } from '@/services/services-context';
import { spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';

import { describeEntry } from './entry-description';
import { useItemSummary } from './use-item-summary';

/** Hidden from screen readers, which delete through Edit. */
function SwipeAction({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <AppPressable aria-hidden onPress={onPress} style={useStyles().swipeAction}>
      <Icon name="trash-outline" color="surface" />
      <AppText variant="label" color="surface" maxScale={1.3}>
        {t('delete')}
      </AppText>
    </AppPressable>
  );
}

interface HistoryRowProps {
  entry: HistoryEntry;
  isFirst: boolean;
  isLast: boolean;
  isEditing: boolean;
  onDelete(entry: HistoryEntry): void;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  isFirst,
  isLast,
  isEditing,
  onDelete,
}: HistoryRowProps) {
  const { t } = useTranslation(['sadhana', 'common']);
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { clock } = usePlatform();
  const { title, emblemId } = useItemSummary(
    entry.kind === 'jaap' ? entry.mantraId : entry.poojaId,
    entry.kind,
  );
  const time = useFormatters().formatTime(entry.startedAt, clock.getTimeZone());
  const { amount, detail, status } = describeEntry(entry, t);
  const deleteEntry = () => onDelete(entry);
  const lineStyle = [styles.line, isLargeText && styles.wrappingLine];

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <Swipeable
        overshootRight={false}
        renderRightActions={() => <SwipeAction onPress={deleteEntry} />}
      >
        <View style={styles.row}>
          {isEditing ? (
            <IconButton
              icon="trash-outline"
              label={t('history.delete', { title, time })}
              color="warning"
              onPress={deleteEntry}
              style={styles.deleteButton}
            />
          ) : (
            !isLargeText && <Thumbnail artId={emblemId} />
          )}
          <View accessible role="listitem" style={styles.fill}>
            <View style={lineStyle}>
              <AppText variant="bodyStrong" style={styles.shrinking}>
                {title}
              </AppText>
              <AppText variant="bodyStrong">{amount}</AppText>
            </View>
            <View style={lineStyle}>
              <AppText variant="bodySmall" color="textSecondary" style={styles.shrinking}>
                {time} · {detail}
              </AppText>
              <AppText
                variant="bodySmall"
                color={status === 'completed' ? 'success' : 'textSecondary'}
              >
                {t(`history.statuses.${status}`)}
              </AppText>
            </View>
          </View>
        </View>
      </Swipeable>
    </RowGroupItem>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: spacing.sm },
  wrappingLine: { flexWrap: 'wrap' },
  shrinking: { flexShrink: 1 },
  deleteButton: { backgroundColor: colors.warningSurface },
  swipeAction: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.warning,
  },
}));

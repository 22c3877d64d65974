import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionButton,
  AppPressable,
  AppText,
  Icon,
  MAX_BUTTON_TEXT_SCALE,
  type IconName,
} from '@/components';
import type { VersePosition } from '@/database/reading-progress-repository';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';

import { useBookmarkActions, useChapterBookmarks } from '../bookmarks/use-bookmarks';
import { getNoteHref } from '../routes';
import type { RecitationScope } from './recitation';

interface ActionTileProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  onPress(): void;
}

function ActionTile({ icon, label, isActive = false, onPress }: ActionTileProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = isActive ? 'textAccent' : 'textPrimary';
  return (
    <AppPressable
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.halfWidthTile, isActive && styles.activeTile]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} align="center" maxScale={MAX_BUTTON_TEXT_SCALE}>
        {label}
      </AppText>
    </AppPressable>
  );
}

interface VerseActionsProps {
  position: VersePosition;
  /** Empty for a text without audio. */
  recitationScopes: RecitationScope[];
  onRecite(scope: RecitationScope): void;
  onShare(): void;
  onClose(): void;
}

export function VerseActions({
  position,
  recitationScopes,
  onRecite,
  onShare,
  onClose,
}: VerseActionsProps) {
  const { t } = useTranslation(['library', 'audio']);
  const styles = useStyles();
  const { toggleBookmark } = useBookmarkActions();
  const bookmark = useChapterBookmarks(position.textId, position.chapter).get(position.verse);

  function startListening(scope: RecitationScope) {
    onClose();
    onRecite(scope);
  }

  function editNote() {
    onClose();
    router.navigate(getNoteHref(position, bookmark?.id));
  }

  return (
    <View testID="verse-actions" style={styles.actions}>
      {recitationScopes.includes('verse') && (
        <ActionTile icon="play" label={t('audio:listen')} onPress={() => startListening('verse')} />
      )}
      <ActionTile
        icon={bookmark ? 'bookmark' : 'bookmark-outline'}
        label={t(bookmark ? 'verse.bookmarked' : 'verse.bookmark')}
        isActive={bookmark !== undefined}
        onPress={() => toggleBookmark(position, bookmark)}
      />
      <ActionTile
        icon="create-outline"
        label={t('note.title')}
        isActive={Boolean(bookmark?.note)}
        onPress={editNote}
      />
      <ActionTile icon="share-social-outline" label={t('share.action')} onPress={onShare} />
      {recitationScopes.includes('onward') && (
        <ActionButton
          variant="tonal"
          isCompact
          icon="play-forward"
          label={t('verse.listenOnward')}
          onPress={() => startListening('onward')}
          style={styles.wideAction}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '20%',
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  halfWidthTile: { flexBasis: '45%' },
  activeTile: { backgroundColor: colors.surfaceAccent },
  wideAction: { width: '100%', borderRadius: radii.control },
}));

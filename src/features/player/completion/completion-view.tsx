import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import {
  ActionButton,
  AppText,
  Icon,
  navigateBack,
  Screen,
  StatusBanner,
  Toran,
  useLiveRegion,
} from '@/components';
import { useTapGuard } from '@/services/double-tap';
import { clampValue } from '@/styles/clamp-value';
import { spacing } from '@/styles/theme';
import { useIsLargeText, useTheme } from '@/styles/theme-context';

import { SaveFailure } from '../components/player-banners';
import type { PlayerProps } from '../components/player-props';
import { getRiteKind, listTextIds } from '../rules/rite';
import { CompletionPicture } from './completion-picture';
import { CompletionStatistics } from './completion-statistics';

const PICTURE_SIZE_RANGE = { min: 110, max: 320 };
/** `reservedHeight` is what the rest of the screen needs. The picture takes the remainder. */
const LAYOUTS = {
  pooja: { artId: 'thali', reservedHeight: 540 },
  havan: { artId: 'havan-kund', reservedHeight: 620 },
} as const;

function SavedNote() {
  const { t } = useTranslation('player');
  const message = t('completion.saved');
  const liveRegionProps = useLiveRegion(message, { announcesOnMount: true });
  return (
    <View {...liveRegionProps} collapsable={false} style={styles.savedNote}>
      <Icon name="checkmark-circle" size={18} color="success" />
      <AppText variant="bodySmall" color="success" maxScale={1.3} style={styles.savedText}>
        {message}
      </AppText>
    </View>
  );
}

function CompletionActions({ state }: Pick<PlayerProps, 'state'>) {
  const { t } = useTranslation(['player', 'common']);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const runGuarded = useTapGuard('completion');
  const aartiId = listTextIds(state.rite).findLast((id) => state.texts[id]?.category === 'aarti');
  return (
    <View style={[styles.actions, { paddingBottom }]}>
      <ActionButton label={t('common:done')} onPress={() => runGuarded(navigateBack)} />
      {aartiId !== undefined && (
        <ActionButton
          variant="text"
          isCompact
          label={t('completion.singAarti')}
          onPress={() => runGuarded(() => router.navigate(`/reader/${aartiId}?chapter=1&verse=1`))}
        />
      )}
    </View>
  );
}

export function CompletionView({ session, state }: PlayerProps) {
  const { t } = useTranslation('player');
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const saveStatus = useStore(session.saveStatusStore);
  const riteKind = getRiteKind(state.rite);
  const { artId, reservedHeight } = LAYOUTS[riteKind];
  const freeHeight = useWindowDimensions().height - reservedHeight;
  const pictureSize = clampValue(freeHeight, PICTURE_SIZE_RANGE.min, PICTURE_SIZE_RANGE.max);

  return (
    <Screen>
      <LinearGradient colors={[colors.surfaceAccent, colors.background]} style={styles.gradient} />
      <Toran />
      <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
        <SaveFailure session={session} />
        {!isLargeText && <CompletionPicture artId={artId} size={pictureSize} />}
        <View>
          <AppText role="heading" variant="display" align="center">
            {t(`completion.title.${riteKind}`)}
          </AppText>
          <AppText
            variant="scriptureCompact"
            color="textAccent"
            align="center"
            accessibilityLanguage="hi"
          >
            {t('completion.benediction')}
          </AppText>
        </View>
        {riteKind === 'havan' ? (
          <StatusBanner
            tone="warning"
            icon="flame"
            title={t('completion.fire.title')}
            detail={t('completion.fire.detail')}
          />
        ) : (
          <AppText color="textSecondary" align="center">
            {t('completion.blessing')}
          </AppText>
        )}
        <CompletionStatistics session={session} state={state} />
        {saveStatus === 'saved' && <SavedNote />}
      </ScrollView>
      <CompletionActions state={state} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '55%' },
  content: { gap: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
  savedNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  savedText: { flexShrink: 1 },
  actions: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});

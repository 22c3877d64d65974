import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from 'expo-router/react-navigation';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/styles/theme';
import { createThemedStyles, ThemeContext, useTheme } from '@/styles/theme-context';

import { AppText } from '../atoms/app-text';
import { IconButton } from '../atoms/icon-button';
import { SheetContainer } from './sheet-provider';

interface OptionsSheetProps {
  isOpen: boolean;
  /** Called for a drag, the scrim, the close button and Android's Back. Must clear `isOpen`. */
  onClose(): void;
  /** With a title, the sheet has a header and a close button. */
  title?: string;
  subtitle?: string;
  /** Rendered at the root: of the screen's own contexts, only the theme reaches them. */
  children: ReactNode;
}

function SheetScrim(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('dismiss')}
      accessibilityHint={t('dismissHint')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      style={[props.style, styles.scrim]}
    />
  );
}

/** Replaces the library's handle, whose accessibility label is always English. */
function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function OpenSheet({ onClose, title, subtitle, children }: Omit<OptionsSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(onClose);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    sheetRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  // A sheet lies above every screen, so it would cover one that an alert or a link opens.
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);

  // Without a dismissal, a sheet that is unmounted before its opening animation stays on screen.
  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    return () => sheet?.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      topInset={insets.top + spacing.lg}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={SheetScrim}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      // The library animates an unmounted sheet out and then reports a dismissal, which is stale.
      onDismiss={() => sheetRef.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ThemeContext value={theme}>
          <View
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {title !== undefined && (
              <View style={styles.header}>
                <View style={styles.titles}>
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                  {subtitle !== undefined && (
                    <AppText variant="bodySmall" color="textSecondary" numberOfLines={2}>
                      {subtitle}
                    </AppText>
                  )}
                </View>
                <IconButton icon="close" label={t('close')} hasSurface onPress={onClose} />
              </View>
            )}
            {children}
          </View>
        </ThemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Replaces the library's background, for the same reason as SheetHandle. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} />;
}

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function OptionsSheet({ isOpen, ...sheetProps }: OptionsSheetProps) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));

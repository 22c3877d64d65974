import type { ComponentType, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Screen } from '@/components';
import { clampValue } from '@/styles/clamp-value';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { StepIndicator, type OnboardingStep } from './step-indicator';

/** The height that the text and the actions need. The picture takes the rest, within its range. */
const CONTENT_HEIGHT = { regular: 376, largeText: 520 };
const PICTURE_HEIGHT_RANGE = { min: 210, max: 500 };

export interface PictureProps {
  /** Includes the status bar, under which the picture draws. */
  height: number;
}

interface OnboardingPageProps {
  step: OnboardingStep;
  Picture: ComponentType<PictureProps>;
  hasDarkPicture?: boolean;
  /** Drawn over the top of the picture. */
  header?: ReactNode;
  /** Stay in view while the rest scrolls. */
  actions: ReactNode;
  children: ReactNode;
}

export function OnboardingPage({
  step,
  Picture,
  hasDarkPicture,
  header,
  actions,
  children,
}: OnboardingPageProps) {
  const insets = useSafeAreaInsets();
  const contentHeight = CONTENT_HEIGHT[useIsLargeText() ? 'largeText' : 'regular'];
  const freeHeight = useWindowDimensions().height - insets.bottom - contentHeight;
  const { min, max } = PICTURE_HEIGHT_RANGE;
  return (
    <Screen isFullBleed hasDarkHeader={hasDarkPicture}>
      <ScrollView bounces={false} persistentScrollbar>
        <View style={[styles.header, { top: insets.top }]}>{header}</View>
        <Picture height={Math.round(clampValue(freeHeight, min, max))} />
        <View style={styles.content}>{children}</View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <StepIndicator currentStep={step} />
        <View>{actions}</View>
      </View>
    </Screen>
  );
}

export function PageMessage({ title, message }: { title: string; message: string }) {
  return (
    <>
      <AppText role="heading" variant="title" align="center" maxScale={1.15}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});

import { StyleSheet, View } from 'react-native';

import type { Chapter } from '@/catalog';
import { AppText, OrnamentDivider } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { spacing } from '@/styles/theme';

/** Renders nothing for the untitled chapter of a short text. */
export function ChapterHeading({
  chapter: { sanskritName, title, summary },
}: {
  chapter: Chapter;
}) {
  const language = useLanguage();
  if (!title) return null;
  return (
    <View style={styles.heading}>
      <View>
        {sanskritName !== undefined && (
          <AppText variant="bodyMedium" color="textGold" align="center">
            {sanskritName}
          </AppText>
        )}
        <AppText role="heading" variant="title" align="center">
          {title[language]}
        </AppText>
      </View>
      {summary && (
        <AppText color="textSecondary" align="center">
          {summary[language]}
        </AppText>
      )}
      <OrnamentDivider />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, padding: spacing.gutter, paddingBottom: spacing.xs },
});

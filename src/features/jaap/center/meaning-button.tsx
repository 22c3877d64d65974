import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeityLookup, type Mantra } from '@/catalog';
import { AppPressable, Icon, Thumbnail } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

/** The deity's emblem with an information badge. It opens the mantra's meaning and audio. */
export function MeaningButton({ mantra }: { mantra: Mantra }) {
  const { t } = useTranslation('jaap');
  const styles = useStyles();
  const title = mantra.title[useLanguage()];
  const { emblemId } = useDeityLookup()(mantra.deity);
  return (
    <AppPressable
      aria-label={t('center.openMeaning', { title })}
      onPress={() => router.navigate(`/mantra/${mantra.id}`)}
    >
      <Thumbnail artId={emblemId} />
      <View style={styles.badge}>
        <Icon name="information-circle-outline" size={20} color="textSecondary" />
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));

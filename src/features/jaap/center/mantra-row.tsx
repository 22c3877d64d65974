import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeityLookup, type Mantra } from '@/catalog';
import { ContentRow, IconButton, RowGroupItem } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { FavouriteButton } from '../favourite-button';
import { formatMantraPreview } from '../mantra-preview';

interface MantraRowProps {
  mantra: Mantra;
  malaCount: number;
  /** The rows of a section form one card. */
  isFirst: boolean;
  isLast: boolean;
}

export const MantraRow = memo(function MantraRow({
  mantra,
  malaCount,
  isFirst,
  isLast,
}: MantraRowProps) {
  const { t } = useTranslation('jaap');
  const isLargeText = useIsLargeText();
  const { emblemId } = useDeityLookup()(mantra.deity);
  const title = mantra.title[useLanguage()];
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <ContentRow
          artId={isLargeText ? undefined : emblemId}
          title={formatMantraPreview(mantra.original)}
          titleVariant="heading"
          detail={malaCount > 0 ? t('center.titleWithMalas', { title, count: malaCount }) : title}
          onPress={() => router.navigate(`/counter/${mantra.id}`)}
          trailing={
            <View style={[styles.buttons, !isLargeText && styles.buttonRow]}>
              <IconButton
                icon="information-circle-outline"
                label={t('center.openMeaning', { title })}
                color="textSecondary"
                onPress={() => router.navigate(`/mantra/${mantra.id}`)}
              />
              <FavouriteButton mantra={mantra} />
            </View>
          }
        />
      </View>
    </RowGroupItem>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md },
  buttons: { marginLeft: -spacing.xs },
  buttonRow: { flexDirection: 'row' },
});

import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mantra } from '@/catalog';
import { ContentRow, RowGroupItem } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { FavouriteButton } from '../favourite-button';
import { formatMantraPreview } from '../mantra-text';
import { MeaningButton } from './meaning-button';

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
  const title = mantra.title[useLanguage()];
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        {!isLargeText && <MeaningButton mantra={mantra} />}
        <View style={styles.content}>
          <ContentRow
            title={formatMantraPreview(mantra.original)}
            titleVariant="heading"
            detail={malaCount > 0 ? t('center.titleWithMalas', { title, count: malaCount }) : title}
            onPress={() => router.navigate(`/counter/${mantra.id}`)}
            trailing={
              <View style={isLargeText && styles.buttonColumn}>
                {isLargeText && <MeaningButton mantra={mantra} />}
                <FavouriteButton mantra={mantra} />
              </View>
            }
          />
        </View>
      </View>
    </RowGroupItem>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.md },
  content: { flex: 1 },
  buttonColumn: { paddingTop: spacing.sm, paddingRight: spacing.sm },
});

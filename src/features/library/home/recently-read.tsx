import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeityLookup } from '@/catalog';
import { ContentRow, Icon, ProgressRing, SectionHeader } from '@/components';
import { useLanguage } from '@/locales/use-language';

import { isFinished } from '../progress/reading-position';
import { useProgressLabel } from '../progress/use-progress-label';
import { useRecentTexts, type RecentText } from '../progress/use-reading-progress';
import { getReaderHref } from '../routes';

const MAX_ROW_COUNT = 5;

function RecentTextRow({ item, progress }: RecentText) {
  const language = useLanguage();
  const getDeity = useDeityLookup();
  return (
    <ContentRow
      artId={getDeity(item.deity).emblemId}
      title={item.title[language]}
      detail={useProgressLabel({ item, progress })}
      trailing={
        isFinished(progress) ? (
          <Icon name="checkmark-circle" size={30} color="success" />
        ) : (
          <ProgressRing size={30} thickness={4} fraction={progress.percent / 100} />
        )
      }
      onPress={() => router.navigate(getReaderHref({ textId: item.id }))}
    />
  );
}

export function RecentlyRead() {
  const { t } = useTranslation('library');
  const { recentTexts } = useRecentTexts();
  if (recentTexts.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('recentlyRead')} />
      {recentTexts.slice(0, MAX_ROW_COUNT).map((recentText) => (
        <RecentTextRow key={recentText.item.id} {...recentText} />
      ))}
    </View>
  );
}

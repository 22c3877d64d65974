import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCatalogIndex } from '@/catalog';
import { IconButton, Screen, ScreenScrollView, TabHeader } from '@/components';

import { listTexts } from '../text-items';
import { CategoryGrid } from './category-grid';
import { GitaCard } from './gita-card';
import { RecentlyRead } from './recently-read';

export function LibraryScreen() {
  const { t } = useTranslation(['library', 'common']);
  const { items } = useCatalogIndex();
  return (
    <Screen>
      <TabHeader
        tab="library"
        actions={
          <>
            <IconButton
              icon="bookmark-outline"
              label={t('bookmarks.title')}
              hasSurface
              onPress={() => router.navigate('/bookmarks')}
            />
            <IconButton
              icon="search"
              label={t('common:search')}
              hasSurface
              onPress={() => router.navigate('/search')}
            />
          </>
        }
      />
      <ScreenScrollView>
        {listTexts(items, 'gita').map((item) => (
          <GitaCard key={item.id} item={item} />
        ))}
        <CategoryGrid items={items} />
        <RecentlyRead />
      </ScreenScrollView>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Pooja } from '@/catalog';
import {
  ActionButton,
  Artwork,
  ProgressBar,
  SectionHeader,
  showToast,
  StatusBanner,
} from '@/components';
import { useLanguage } from '@/locales/use-language';
import { usePlatform } from '@/services/services-context';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { SamagriGroupCard } from './samagri-group-card';
import { countChecks, groupSamagri } from './samagri-groups';
import { formatShoppingList } from './shopping-list';
import { useSamagriChecks } from './use-samagri-checks';

export function SamagriSection({ pooja }: { pooja: Pooja }) {
  const { t } = useTranslation('poojas');
  const { sharing } = usePlatform();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { query, toggleItem, resetChecks } = useSamagriChecks(pooja.id);
  const checkedItemIds = new Set(query.data);
  const { checkedCount, itemCount } = countChecks(pooja.samagri, checkedItemIds);

  function shareShoppingList() {
    sharing
      .shareText(formatShoppingList(pooja, checkedItemIds, language, t))
      .catch(() => showToast({ message: t('shareFailed', { ns: 'common' }) }));
  }

  return (
    <>
      <View style={styles.header}>
        {!isLargeText && <Artwork artId="thali" size={68} />}
        <View style={styles.progress}>
          <SectionHeader
            title={t('samagri.title')}
            detail={query.data && t('samagri.checkedCount', { checkedCount, itemCount })}
          />
          <ProgressBar fraction={checkedCount / itemCount} color="success" />
        </View>
      </View>
      <View style={styles.actions}>
        <ActionButton
          variant="tonal"
          isCompact
          icon="share-social-outline"
          label={t('samagri.share')}
          disabled={checkedCount === itemCount}
          onPress={shareShoppingList}
          style={styles.action}
        />
        <ActionButton
          variant="outline"
          isCompact
          label={t('samagri.reset')}
          disabled={checkedCount === 0}
          onPress={resetChecks}
          style={styles.action}
        />
      </View>
      {query.isError && (
        <StatusBanner
          tone="warning"
          title={t('samagri.loadFailed')}
          action={{ label: t('retry', { ns: 'common' }), onPress: () => void query.refetch() }}
        />
      )}
      {groupSamagri(pooja.samagri).map((group) => (
        <SamagriGroupCard
          key={group.id}
          group={group}
          checkedItemIds={checkedItemIds}
          onToggle={toggleItem}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});

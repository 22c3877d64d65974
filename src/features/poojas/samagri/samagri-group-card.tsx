import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SamagriItem } from '@/catalog';
import { AppText, ChecklistRow, RowGroup } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { spacing } from '@/styles/theme';

import { countChecks, type SamagriGroup } from './samagri-groups';

interface SamagriRowProps {
  item: SamagriItem;
  isChecked: boolean;
  onToggle(itemId: string): void;
}

const SamagriRow = memo(function SamagriRow({ item, isChecked, onToggle }: SamagriRowProps) {
  const { t } = useTranslation('poojas');
  const language = useLanguage();
  return (
    <ChecklistRow
      label={item.name[language]}
      quantity={item.quantity[language]}
      detail={item.substitute && t('samagri.substitute', { substitute: item.substitute[language] })}
      isChecked={isChecked}
      onToggle={() => onToggle(item.id)}
    />
  );
});

interface SamagriGroupCardProps {
  group: SamagriGroup;
  checkedItemIds: ReadonlySet<string>;
  onToggle(itemId: string): void;
}

export function SamagriGroupCard({ group, checkedItemIds, onToggle }: SamagriGroupCardProps) {
  const { t } = useTranslation('poojas', { keyPrefix: 'samagri' });
  const { checkedCount, itemCount } = countChecks(group.items, checkedItemIds);
  const uncheckedCount = itemCount - checkedCount;
  return (
    <RowGroup>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="textGold">
          {t(`groups.${group.id}`)}
        </AppText>
        <AppText variant="label" color={uncheckedCount === 0 ? 'success' : 'textSecondary'}>
          {uncheckedCount === 0 ? t('allChecked') : t('uncheckedCount', { uncheckedCount })}
        </AppText>
      </View>
      {group.items.map((item) => (
        <SamagriRow
          key={item.id}
          item={item}
          isChecked={checkedItemIds.has(item.id)}
          onToggle={onToggle}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
});

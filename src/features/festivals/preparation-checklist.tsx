import { useTranslation } from 'react-i18next';

import { AppText, ChecklistRow, RowGroup, SectionHeader, StatusBanner } from '@/components';
import { useLanguage } from '@/locales/use-language';
import type { FestivalOccurrence } from '@/panchang';
import { parseIsoDate } from '@/time/zoned-time';

import { useFestivalChecks } from './use-festival-checks';

export function PreparationChecklist({
  occurrence: { festival, date },
}: {
  occurrence: FestivalOccurrence;
}) {
  const { t } = useTranslation(['festivals', 'common']);
  const language = useLanguage();
  const { query, toggleItem } = useFestivalChecks({
    festivalId: festival.id,
    year: parseIsoDate(date).year,
  });
  const checkedItemIds = new Set(query.data);
  const items = festival.preparationChecklist;
  const checkedCount = items.filter(({ id }) => checkedItemIds.has(id)).length;

  return (
    <>
      <SectionHeader
        title={t('prepare')}
        detail={query.data && t('checkedCount', { checkedCount, itemCount: items.length })}
      />
      <AppText color="textSecondary">{festival.prepGuide[language]}</AppText>
      {query.isError && (
        <StatusBanner
          tone="warning"
          title={t('common:loadFailed')}
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
        />
      )}
      <RowGroup>
        {items.map(({ id, text }) => (
          <ChecklistRow
            key={id}
            label={text[language]}
            isChecked={checkedItemIds.has(id)}
            onToggle={() => toggleItem(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Provenance } from '@/catalog/types';
import { AppText, ContentRow, Icon, OptionsSheet, RowGroup, type IconName } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { spacing } from '@/styles/theme';

interface ProvenanceFactProps {
  icon: IconName;
  title: string;
  details?: string[];
}

function ProvenanceFact({ icon, title, details = [] }: ProvenanceFactProps) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={24} color="textGold" />
      <View style={styles.factText}>
        <AppText variant="bodyStrong">{title}</AppText>
        {details.map((detail) => (
          <AppText key={detail} color="textSecondary">
            {detail}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function ProvenanceDetails({ provenance }: { provenance: Provenance }) {
  const { t } = useTranslation('scripture', { keyPrefix: 'provenance' });
  const language = useLanguage();
  const { editions, match, note, isAiWritten, reviewer } = provenance;
  return (
    <View style={styles.facts}>
      <ProvenanceFact
        icon="library-outline"
        title={t(editions.length > 0 ? 'editions' : 'noEditions')}
        details={editions.map(({ name }) => name[language])}
      />
      {match && (
        <ProvenanceFact
          icon={match === 'all' ? 'checkmark-circle-outline' : 'alert-circle-outline'}
          title={t(`match.${match}`)}
        />
      )}
      {note && (
        <ProvenanceFact icon="document-text-outline" title={t('note')} details={[note[language]]} />
      )}
      {isAiWritten && (
        <ProvenanceFact
          icon="sparkles-outline"
          title={t('aiWritten')}
          details={[t('aiWrittenDetail')]}
        />
      )}
      <ProvenanceFact
        icon="person-outline"
        title={reviewer ? t('reviewed', { reviewer }) : t('notReviewed')}
      />
      <ProvenanceFact icon="home-outline" title={t('tradition')} details={[t('traditionDetail')]} />
    </View>
  );
}

/** A card with one row, which opens the details in a sheet. `title` defaults to "About this". */
export function ProvenanceRow({ provenance, title }: { provenance: Provenance; title?: string }) {
  const { t } = useTranslation('scripture', { keyPrefix: 'provenance' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const heading = title ?? t('title');
  return (
    <>
      <RowGroup>
        <ContentRow
          title={heading}
          detail={t('summary')}
          leading={<Icon name="information-circle-outline" size={28} color="textGold" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <OptionsSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={heading}>
        <ProvenanceDetails provenance={provenance} />
      </OptionsSheet>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.lg },
  fact: { flexDirection: 'row', gap: spacing.md },
  factText: { flex: 1, gap: 2 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  ArchFrame,
  ContentRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
} from '@/components';
import { useLanguage } from '@/locales/use-language';
import { usePlatform } from '@/services/services-context';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';
import editions from '@assets/data/editions.gen.json';

import { IconBadge } from '../icon-badge';
import { CREDITS } from './credits';

const FACTS_BY_SECTION = {
  privacy: [
    { name: 'noCollection', icon: 'shield-checkmark' },
    { name: 'storage', icon: 'phone-portrait' },
    { name: 'network', icon: 'cloud-download' },
    { name: 'phoneBackup', icon: 'archive' },
  ],
  content: [
    { name: 'aiWritten', icon: 'sparkles' },
    { name: 'voices', icon: 'volume-high' },
    { name: 'panchang', icon: 'sunny' },
  ],
} as const;

function FactSection({ section }: { section: keyof typeof FACTS_BY_SECTION }) {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  const isLargeText = useIsLargeText();
  return (
    <>
      <SectionHeader title={t(section)} />
      <RowGroup>
        {FACTS_BY_SECTION[section].map(({ name, icon }) => (
          <View key={name} style={styles.fact}>
            {!isLargeText && <IconBadge icon={icon} />}
            <View style={styles.factText}>
              <AppText variant="bodyStrong">{t(`facts.${name}.title`)}</AppText>
              <AppText color="textSecondary">{t(`facts.${name}.detail`)}</AppText>
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

export function AboutScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { appVersion } = usePlatform();
  const language = useLanguage();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenScrollView>
        <View style={styles.brand}>
          <ArchFrame artId="diya" width={100} />
          <AppText variant="title">{t('common:appName')}</AppText>
          <AppText color="textSecondary">{t('about.version', { appVersion })}</AppText>
        </View>
        <FactSection section="privacy" />
        <FactSection section="content" />

        <SectionHeader title={t('about.sources')} />
        <AppText color="textSecondary">{t('about.sourcesDetail')}</AppText>
        <RowGroup>
          {editions.map(({ id, name }) => (
            <AppText key={id} style={styles.edition}>
              {name[language]}
            </AppText>
          ))}
        </RowGroup>

        <SectionHeader title={t('about.credits')} />
        <RowGroup>
          {CREDITS.map(({ subject, attribution }) => (
            <ContentRow
              key={subject}
              title={t(`about.creditSubjects.${subject}`)}
              titleVariant="bodyStrong"
              detail={attribution}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center' },
  fact: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  factText: { flex: 1 },
  edition: { paddingVertical: 10 },
});

import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { BackButton, Screen, SearchField } from '@/components';
import { spacing } from '@/styles/theme';

import { SearchContent } from './search-content';

export function SearchScreen() {
  const { t } = useTranslation('search');
  const [queryText, setQueryText] = useState('');
  const deferredQueryText = useDeferredValue(queryText.trim());
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.flexible}>
        <View style={styles.header}>
          <BackButton />
          <View style={styles.flexible}>
            <SearchField
              label={t('fieldLabel')}
              placeholder={t('placeholder')}
              value={queryText}
              onChangeText={setQueryText}
              autoFocus
            />
          </View>
        </View>
        <SearchContent queryText={deferredQueryText} onChangeQuery={setQueryText} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.gutter,
  },
});

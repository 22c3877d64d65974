import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Pooja } from '@/catalog';
import { AppText, ContentRow, Icon, OptionsSheet, RowGroup } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { useSetting } from '@/store/use-settings';

import { useLengthLabels } from './use-length-labels';

function StepInstructions({ steps }: Pick<Pooja, 'steps'>) {
  const language = useLanguage();
  return steps.map(({ id, order, title, instruction }) => (
    <View key={id}>
      <AppText role="heading" variant="subtitle" color="textAccent">
        {`${order}. ${title[language]}`}
      </AppText>
      <AppText>{instruction[language]}</AppText>
    </View>
  ));
}

/** Opens the instructions and the sankalp's profile without the player, which saves progress. */
export function PreparationCard({ pooja }: { pooja: Pooja }) {
  const { t } = useTranslation(['poojas', 'sankalp']);
  const { lengthLabel } = useLengthLabels(pooja);
  const userName = useSetting('userName');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ContentRow
          leading={<Icon name="list-outline" size={26} color="textGold" />}
          title={t('preparation.steps')}
          detail={t('preparation.stepsDetail')}
          onPress={() => setIsSheetOpen(true)}
        />
        {pooja.steps.some(({ type }) => type === 'sankalp') && (
          <ContentRow
            leading={<Icon name="person-outline" size={26} color="textGold" />}
            title={t('sankalp:profile.title')}
            detail={userName || t('preparation.profileDetail')}
            onPress={() => router.navigate('/sankalp-profile')}
          />
        )}
      </RowGroup>
      <OptionsSheet
        isOpen={isSheetOpen}
        title={t('preparation.steps')}
        subtitle={lengthLabel}
        onClose={() => setIsSheetOpen(false)}
      >
        <StepInstructions steps={pooja.steps} />
      </OptionsSheet>
    </>
  );
}

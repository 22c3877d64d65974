import { createContext, useContext, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable, AppText, OptionsSheet, type AppPressableProps } from '@/components';
import type { en } from '@/locales/en';

export type TermId = keyof typeof en.calendar.terms;

const GlossaryContext = createContext<(termId: TermId) => void>(() => undefined);

/** Holds the one sheet in which its descendants explain a term. */
export function GlossaryProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation('calendar');
  const [termId, setTermId] = useState<TermId | null>(null);
  return (
    <GlossaryContext value={setTermId}>
      {children}
      {termId && (
        <OptionsSheet isOpen title={t(`terms.${termId}.name`)} onClose={() => setTermId(null)}>
          <AppText variant="bodyLarge">{t(`terms.${termId}.explanation`)}</AppText>
        </OptionsSheet>
      )}
    </GlossaryContext>
  );
}

export function useExplainTerm(): (termId: TermId) => void {
  return useContext(GlossaryContext);
}

export function TermButton({ termId, ...pressableProps }: AppPressableProps & { termId: TermId }) {
  const { t } = useTranslation('calendar');
  const explainTerm = useExplainTerm();
  return (
    <AppPressable
      {...pressableProps}
      accessibilityHint={t('explainHint')}
      onPress={() => explainTerm(termId)}
    />
  );
}

import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useJaapMantras } from '@/catalog';
import { HeroCard, Skeleton } from '@/components';
import { findRecentJaapSession } from '@/database/jaap-session-repository';
import { useLanguage } from '@/locales/use-language';
import { STARTER_GOAL, STARTER_MANTRA_ID } from '@/practice/starter-jaap';
import { useServices } from '@/services/services-context';
import { radii } from '@/styles/theme';
import { useNowMs } from '@/time/use-now';

import { getResumeCount } from '../counter/session-rules';
import { MalaPicture } from '../mala/mala-picture';
import { formatMantraPreview } from '../mantra-text';

/** The mantra that was counted last or, without one, the starter mantra. */
export function RecentMantraCard() {
  const { t } = useTranslation('jaap');
  const language = useLanguage();
  const { database, platform } = useServices();
  const mantras = useJaapMantras();
  const { data: session, isPending } = useQuery({
    queryKey: ['practice', 'recentJaapSession'],
    queryFn: () => findRecentJaapSession(database),
  });
  // The resume count depends on the time.
  useNowMs();
  if (isPending) return <Skeleton height={166} borderRadius={radii.hero} />;

  const mantra = mantras.find(({ id }) => id === (session?.mantraId ?? STARTER_MANTRA_ID));
  if (!mantra) return null;
  const goal = session?.goal ?? STARTER_GOAL;
  const resumeCount = session ? getResumeCount(session, platform.clock) : 0;
  return (
    <HeroCard
      gradient="indigo"
      label={session ? t('center.recentMantra') : t('center.starterMantra', { goal })}
      title={formatMantraPreview(mantra.original)}
      detail={mantra.title[language]}
      actionLabel={resumeCount > 0 ? t('center.resume', { resumeCount }) : t('beginJaap')}
      art={<MalaPicture label={goal} />}
      onPress={() => router.navigate(`/counter/${mantra.id}?goal=${goal}`)}
    />
  );
}

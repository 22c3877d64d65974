import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useIndexItem, usePooja } from '@/catalog';
import { Screen, ScreenHeader, ScreenScrollView, Skeleton } from '@/components';
import { ItemUnavailable } from '@/downloads';
import { useLanguage } from '@/locales/use-language';
import { usePoojaProgress } from '@/practice/use-pooja-progress';
import { useServices } from '@/services/services-context';
import { havanTheme } from '@/styles/theme';
import { ThemeContext, useTheme } from '@/styles/theme-context';

import { CompletionView } from './completion/completion-view';
import { ProgressLoadFailure } from './components/player-banners';
import { PlayerView } from './components/player-view';
import { getRiteKind } from './rules/rite';
import { parseRiteOptions, type PlayerParams } from './rules/route-options';
import { createPlayerSession, type SessionOptions } from './session/player-session';

/** The session keeps its first `options`, so a catalog update cannot change a running rite. */
function Player(options: SessionOptions) {
  const services = useServices();
  const appTheme = useTheme();
  const navigation = useNavigation<{ setParams(params: Partial<PlayerParams>): void }>();
  const [session] = useState(() => createPlayerSession(services, options));
  const state = useStore(session.store);

  useEffect(() => session.startGuidance(), [session]);
  // Otherwise a second mount of this route would discard the new progress too.
  useEffect(() => navigation.setParams({ restart: undefined }), [navigation]);

  if (state.isFinished) return <CompletionView session={session} state={state} />;
  return (
    <ThemeContext value={getRiteKind(state.rite) === 'havan' ? havanTheme : appTheme}>
      <PlayerView session={session} state={state} />
    </ThemeContext>
  );
}

function PlayerSkeleton() {
  return (
    <ScreenScrollView aria-busy>
      <Skeleton height={5} />
      <Skeleton height={56} width="70%" />
      <Skeleton height={112} />
      <Skeleton height={280} />
    </ScreenScrollView>
  );
}

export function PlayerScreen() {
  const params = useLocalSearchParams<PlayerParams>();
  const language = useLanguage();
  const item = useIndexItem(params.id);
  const pooja = usePooja(params.id);
  const progress = usePoojaProgress(params.id);

  if (pooja.data && progress.data !== undefined && progress.isFetchedAfterMount) {
    return (
      <Player
        key={params.id}
        pooja={pooja.data}
        progress={params.restart === '1' ? null : progress.data}
        riteOptions={parseRiteOptions(params, getRiteKind(pooja.data) === 'havan')}
      />
    );
  }

  function renderBody() {
    if (pooja.isError) return <ItemUnavailable itemId={params.id} onRetry={pooja.refetch} />;
    if (progress.isError) return <ProgressLoadFailure onRetry={() => void progress.refetch()} />;
    return <PlayerSkeleton />;
  }

  return (
    <Screen>
      <ScreenHeader title={item?.title[language]} />
      {renderBody()}
    </Screen>
  );
}

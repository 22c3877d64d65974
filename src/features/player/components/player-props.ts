import type { PlayerState } from '../rules/player-state';
import type { PlayerSession } from '../session/player-session';

export interface PlayerProps {
  session: PlayerSession;
  state: PlayerState;
}

export interface StepProps extends PlayerProps {
  onOpenPronunciation(): void;
}

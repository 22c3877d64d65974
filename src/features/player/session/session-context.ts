import type { AppServices } from '@/services/app-services';
import type { Settings } from '@/store/settings';

import type { PlayerAction } from '../rules/player-reducer';
import type { PlayerState } from '../rules/player-state';
import type { Guidance } from '../rules/segment-cues';

/** What the parts of one player session share. */
export interface SessionContext {
  services: AppServices;
  /** Also the id of the session's playback requests, and of its completion. */
  sessionId: string;
  getState(): PlayerState;
  dispatchAction(action: PlayerAction): void;
}

export function getGuidance({ language, voiceLanguage, guidancePace }: Settings): Guidance {
  return { language: voiceLanguage ?? language, pace: guidancePace };
}

import { EXPERIENCED_AHUTI_COUNTS } from '@/practice/ahuti-counts';

import type { RiteOptions } from './rite';

const MAIN_AHUTI_TARGETS = [11, ...EXPERIENCED_AHUTI_COUNTS];

export type PlayerParams = { id: string; restart?: string; experienced?: string; ahutis?: string };

/** Only a havan has these options. An `ahutis` that is not on offer keeps the step's own target. */
export function parseRiteOptions(
  { experienced, ahutis }: Pick<PlayerParams, 'experienced' | 'ahutis'>,
  isHavan: boolean,
): RiteOptions {
  return {
    isExperienced: isHavan && experienced === '1',
    mainAhutiTarget: MAIN_AHUTI_TARGETS.find((target) => String(target) === ahutis) ?? null,
  };
}

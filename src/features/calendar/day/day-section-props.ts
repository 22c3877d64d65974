import type { Panchang } from '@/panchang';

export interface DaySectionProps {
  /** The Panchang of the selected date, which need not contain `nowMs`. */
  panchang: Panchang;
  nowMs: number;
  tz: string;
}

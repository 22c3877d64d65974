import type { EmblemId } from '@/catalog';
import { ARTWORK } from '@/styles/artwork';
import type { Gradient } from '@/styles/theme';

/** A saturated form of each emblem's tint, for each theme. */
const TOP_COLORS: Record<EmblemId, { light: string; dark: string }> = {
  chandra: { light: '#B7C0EA', dark: '#3B4278' },
  durga: { light: '#FCA493', dark: '#7D3226' },
  ganesha: { light: '#FFB877', dark: '#84401F' },
  guru: { light: '#F8C875', dark: '#77501C' },
  hanuman: { light: '#FFA877', dark: '#88381E' },
  krishna: { light: '#8ED2CD', dark: '#1F5A6B' },
  lakshmi: { light: '#F9AEBF', dark: '#7E2C4C' },
  navagraha: { light: '#CFB1DE', dark: '#593569' },
  om: { light: '#FFC28A', dark: '#784424' },
  rama: { light: '#B0D396', dark: '#31603A' },
  saraswati: { light: '#9BD0DE', dark: '#235C6C' },
  shani: { light: '#ADB0E0', dark: '#3A3C70' },
  shiva: { light: '#A5C3E8', dark: '#304A7E' },
  surya: { light: '#FFD166', dark: '#84521A' },
  tulsi: { light: '#B3D79B', dark: '#395D30' },
  vishnu: { light: '#9ABFEE', dark: '#2B4C88' },
};

/** The background behind an emblem's arch, from top to bottom. */
export function getEmblemGradient(emblemId: EmblemId, isDark: boolean): Gradient {
  const { light, dark } = TOP_COLORS[emblemId];
  const { lightTint, darkTint } = ARTWORK[emblemId];
  return isDark ? [dark, darkTint] : [light, lightTint];
}

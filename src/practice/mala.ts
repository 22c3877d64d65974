export const BEADS_PER_MALA = 108;

export function countMalas(jaapCount: number): number {
  return Math.floor(jaapCount / BEADS_PER_MALA);
}

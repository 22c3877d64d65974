const MOVABLE_KARANA_COUNT = 7;
const LAST_MOVABLE_KARANA = 57;
const KIMSTUGHNA_NAME_INDEX = 11;

/**
 * Maps `karana` (1 to 60) to its one-based name index: 1 Bava, 2 Balava, 3 Kaulava, 4 Taitila,
 * 5 Gara, 6 Vanija, 7 Vishti, 8 Shakuni, 9 Chatushpada, 10 Naga, 11 Kimstughna.
 */
export function getKaranaNameIndex(karana: number): number {
  if (karana === 1) return KIMSTUGHNA_NAME_INDEX;
  if (karana > LAST_MOVABLE_KARANA) return MOVABLE_KARANA_COUNT + karana - LAST_MOVABLE_KARANA;
  return ((karana - 2) % MOVABLE_KARANA_COUNT) + 1;
}

/** The main ahuti counts from which an experienced user chooses. */
export const EXPERIENCED_AHUTI_COUNTS = [21, 51, 108] as const;

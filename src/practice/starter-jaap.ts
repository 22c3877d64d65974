/** The short mantra and goal that are suggested to a user with no history. */
export const STARTER_MANTRA_ID = 'shiv-panchakshara-mantra';
export const STARTER_GOAL = 11;
export const STARTER_JAAP_PATH = `/counter/${STARTER_MANTRA_ID}?goal=${STARTER_GOAL}`;

/** Length of assets/sounds/silence.mp3. After a change, run `npm run generate:sounds`. */
export const SILENCE_FILE_DURATION_MS = 60_000;

export { ContinueReadingTile } from './today/continue-reading-tile';
export { ShlokaOfTheDay } from './today/shloka-of-the-day';

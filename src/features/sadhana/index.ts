export { formatCount } from './format-count';
export { SadhanaTile } from './sadhana-tile';

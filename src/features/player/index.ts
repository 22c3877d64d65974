export { getGotraName } from './sankalp/gotras';

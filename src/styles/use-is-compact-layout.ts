import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './theme-context';

const MIN_REGULAR_HEIGHT = 720;

/** Whether introductions and artwork must give up their height to text and controls. */
export function useIsCompactLayout(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height < MIN_REGULAR_HEIGHT;
}

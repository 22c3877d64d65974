import { Dimensions } from 'react-native';

import type { FontScaleService } from '../platform-services';

export const fontScale: FontScaleService = {
  getScale: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../platform-services';

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};

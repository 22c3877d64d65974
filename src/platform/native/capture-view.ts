import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export function captureView(view: View): Promise<string> {
  return captureRef(view, { format: 'png', result: 'base64' });
}

import { View } from 'react-native';

export default function SvgStub() {
  return <View />;
}

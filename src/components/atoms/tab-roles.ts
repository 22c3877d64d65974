import { Platform, type Role, type ViewProps } from 'react-native';

// React Native gives `tab` and `tablist` no trait on iOS, where a tab is a button in a tab bar.

export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';

export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

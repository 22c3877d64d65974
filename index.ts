import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { nativePlatform } from '@/platform/native';
import { App } from '@/shell/app';

registerRootComponent(() => createElement(App, { platform: nativePlatform }));

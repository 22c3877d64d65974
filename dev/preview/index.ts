import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/shell/app';

import { createBrowserPlatform } from './browser-platform';

void createBrowserPlatform().then((platform) => {
  registerRootComponent(() => createElement(App, { platform }));
});

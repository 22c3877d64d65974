export { MainLayout as default } from '@/shell/main-layout';

// A screen opened by a link or an alert has the tabs beneath it, so that Back leads to Today.
export const unstable_settings = { anchor: '(tabs)' };

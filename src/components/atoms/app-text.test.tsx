import { act, screen } from '@testing-library/react-native';

import { createOnboardedPlatform, renderWithServices } from '@test/launch-app';

import { AppText } from './app-text';

async function renderText({ appScale = 1, systemScale = 1, ...textProps }) {
  const platform = createOnboardedPlatform({ fontScale: appScale });
  platform.fontScale.setScale(systemScale);
  await renderWithServices(<AppText {...textProps}>Sample</AppText>, platform);
  return platform;
}

test("the system's text size scales the font size and the line height equally", async () => {
  await renderText({ systemScale: 2, variant: 'scripture' });

  expect(screen.getByText('Sample')).toHaveStyle({ fontSize: 48, lineHeight: 84 });
});

test('React Native does not scale the text a second time', async () => {
  await renderText({ systemScale: 2 });

  expect(screen.getByText('Sample')).toHaveProp('allowFontScaling', false);
});

test("the app's text size multiplies the system's", async () => {
  await renderText({ appScale: 1.5, systemScale: 1.25 });

  expect(screen.getByText('Sample')).toHaveStyle({ fontSize: 30, lineHeight: 45 });
});

test('maxScale limits the line height with the font size', async () => {
  await renderText({ systemScale: 2, maxScale: 1.25 });

  expect(screen.getByText('Sample')).toHaveStyle({ fontSize: 20, lineHeight: 30 });
});

test("a change of the system's text size applies without a restart", async () => {
  const platform = await renderText({});

  await act(async () => platform.fontScale.setScale(1.5));

  expect(screen.getByText('Sample')).toHaveStyle({ fontSize: 24 });
});

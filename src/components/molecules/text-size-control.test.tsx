import { screen } from '@testing-library/react-native';

import { FONT_SCALE_RANGE } from '@/store/settings';
import { createOnboardedPlatform, pressControl, renderWithServices } from '@test/launch-app';

import { TextSizeControl } from './text-size-control';

async function renderControl(systemScale, fontScale) {
  const platform = createOnboardedPlatform();
  platform.fontScale.setScale(systemScale);
  const handleChange = jest.fn();
  await renderWithServices(
    <TextSizeControl fontScale={fontScale} range={FONT_SCALE_RANGE} onChange={handleChange} />,
    platform,
  );
  return handleChange;
}

test.each([
  [1, 1.6],
  [1.5, 1.4],
  [2, 1],
])('at a system scale of %d, the largest size is %d', async (systemScale, fontScale) => {
  await renderControl(systemScale, fontScale);

  expect(screen.getByText(`${Math.round(fontScale * 100)}%`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Larger text' })).toBeDisabled();
});

test('Smaller skips the sizes that the system scale makes equal', async () => {
  const handleChange = await renderControl(2, 1.6);

  await pressControl('Smaller text');

  expect(handleChange).toHaveBeenCalledWith(0.9);
});

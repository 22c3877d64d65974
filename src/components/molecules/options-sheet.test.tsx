import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { pressControl, renderWithServices } from '@test/launch-app';

import { OptionsSheet } from './options-sheet';

// The real modal, except for its scroll view, whose worklets Jest does not compile. Jest reports no
// layout, so the opening animation never starts.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Text>Screen content</Text>
      <OptionsSheet isOpen={isOpen} title="Options" onClose={() => setIsOpen(false)}>
        <Text>Sheet content</Text>
      </OptionsSheet>
    </>
  );
}

async function renderOpenSheet() {
  await renderWithServices(<ScreenWithSheet />);
  await screen.findByText('Sheet content');
}

test('an open sheet hides the screen from screen readers', async () => {
  await renderOpenSheet();

  await waitFor(() => expect(screen.queryAllByText('Screen content').length).toBe(0));
  expect(screen.getByText('Screen content', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a sheet that is closed before its opening animation is removed', async () => {
  await renderOpenSheet();

  await pressControl('Close');

  expect(await screen.findByText('Screen content')).toBeOnTheScreen();
  expect(screen.queryByText('Sheet content', { includeHiddenElements: true })).toBeNull();
});

// expo-router's own Reanimated mock breaks @gorhom/bottom-sheet.
require('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

// The app runs on real sockets and timers, whose state updates cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

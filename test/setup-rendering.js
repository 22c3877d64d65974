// expo-router's own Reanimated mock breaks @gorhom/bottom-sheet.
require('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

// Metro bundles this source. In the CommonJS build that Jest resolves, Babel misses its worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

// The app runs on real sockets and timers, whose state updates cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

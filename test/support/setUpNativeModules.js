// Replaces the native modules of the UI libraries with the mocks that those libraries publish.
import 'react-native-gesture-handler/jestSetup';

import { setUpTests } from 'react-native-reanimated';

import { createRandomGenerator } from './randomNumbers';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  useBottomSheetScrollableCreator: () => undefined,
}));

// FlashList measures native views, which have no size under Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 50 }),
}));

beforeEach(() => {
  jest.useFakeTimers();
  // The drills draw their prompts at random.
  Math.random = createRandomGenerator(1);
});

import { TEST_INSTANT } from '@sorrel/domain/test';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(Date.parse(TEST_INSTANT));
});

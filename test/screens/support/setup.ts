import { afterEach, jest } from '@jest/globals';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// Each of these is the mock that the library documents for its native module.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

// React captures a stack for each element in development, and Jest raises the depth to 100 frames.
Error.stackTraceLimit = 10;

// Waiting advances the fake clock, so a slow machine cannot make a test time out.
jest.useFakeTimers();
setUpTests();
configure({ asyncUtilTimeout: 20_000 });

afterEach(async () => {
  // Unmounting stops the store, which then writes its last changes.
  cleanup();
  await jest.advanceTimersByTimeAsync(0);
  await createAsyncStorage('woolgather').clear();
});

import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { format } from 'node:util';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

// The library's own hook, which is registered later, yields to the event loop before it unmounts.
// A response or a timer would then update the tree outside act().
afterEach(cleanupAsync);

// A test that expects an error replaces console.error with a spy, which bypasses this.
const loggedErrors: string[] = [];
const logError = console.error;
console.error = (...args: unknown[]) => {
  loggedErrors.push(format(...args));
  logError(...args);
};
afterEach(() => {
  const [firstError] = loggedErrors.splice(0);
  if (firstError !== undefined) {
    throw new Error(`Unexpected console.error: ${firstError}`);
  }
});

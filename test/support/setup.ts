import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270110, numRuns: 200 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

// `logHandledError` reports each injected fault here.
jest.spyOn(console, 'info').mockImplementation(() => undefined);

// The sheet looks up a native node for its scroll view, which the test renderer does not have.
const logWarning = console.warn;
console.warn = (...messages) => {
  if (messages[0] !== "Couldn't find the scrollable node handle id!") logWarning(...messages);
};

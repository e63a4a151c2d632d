import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import { clearQueryTimeoutsAfterAll } from './query-timers';

// With an empty transform cache, a file's first test also compiles React Native's lazy modules.
jest.setTimeout(240_000);
configure({ asyncUtilTimeout: 10_000 });
// React captures a stack for each element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
clearQueryTimeoutsAfterAll();

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('@/navigation/route-context', () => {
  const { getMockContext } = jest.requireActual('expo-router/testing-library');
  return { routeContext: getMockContext(`${__dirname}/../../src/app`) };
});

import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

import { clearQueryTimeoutsAfterAll } from './query-timers';

// With an empty transform cache, a file's first test also compiles React Native's lazy modules.
jest.setTimeout(240_000);
configure({ asyncUtilTimeout: 10_000 });
// React captures a stack for each element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
clearQueryTimeoutsAfterAll();

// React Native's mock has a font scale of 2, which would select the large-text layouts.
const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 2, fontScale: 1 };
Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });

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

// NativeWind skips this registration under Jest; without it `className` yields no style.
import 'react-native-css-interop/dist/runtime/components';
import '@/global.css';

import { format } from 'node:util';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);

// Metro bundles this package's source. Its CommonJS build, which Jest resolves, lacks worklets.
jest.mock('react-native-gesture-handler', () => require('react-native-gesture-handler/src'));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable')
);

// FlashList's own jestSetup.js refers to an export that its version 2.0 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ ...measureViewport(), height: 120 }),
  };
});

/** 03:00 in Geneva. */
const START_TIME = Date.parse('2027-01-07T02:00:00Z');

const consoleOutput: string[] = [];

/** A test fails on any console output that it has not taken. */
export const takeConsoleOutput = () => consoleOutput.splice(0);

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
  for (const method of ['log', 'info', 'warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...args) => {
      consoleOutput.push(format(...args));
    });
  }
});

afterEach(() => expect(takeConsoleOutput()).toEqual([]));

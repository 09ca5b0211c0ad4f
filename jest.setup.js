require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The preset's mock omits Commands, which Android's ripple calls on a press.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual(
    '@react-native/jest-preset/jest/mocks/ViewNativeComponent',
  ).default,
  Commands: {hotspotUpdate: jest.fn(), setPressed: jest.fn()},
}));

// react-native-modal uses the deprecated InteractionManager.
const warn = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    warn(message, ...details);
  }
};

// These library components update their state from their own animation timers.
const TIMER_DRIVEN_COMPONENTS = ['BottomTabView', 'ReactNativeModal'];
const error = console.error;
console.error = (message, ...details) => {
  if (
    !String(message).startsWith('An update to') ||
    !TIMER_DRIVEN_COMPONENTS.includes(details[0])
  ) {
    error(message, ...details);
  }
};

require('@testing-library/react-native').configure({asyncUtilTimeout: 15_000});

import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets/src/mock'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Hermes lacks these, so a test fails where a phone would.
for (const className of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter']) {
  Reflect.deleteProperty(Intl, className);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatRange');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange');

// React Native loads components on first use, so with an empty Jest cache a wait includes their transpilation.
configure({ asyncUtilTimeout: 45_000 });

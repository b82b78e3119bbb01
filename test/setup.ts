jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's test library installs this mock, which reorderable-list cannot run on.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Hermes does not have these constructors.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale']) {
  delete Intl[name];
}

// moti reads React Native's deprecated SafeAreaView on import. The app does not use it.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('SafeAreaView has been')) printWarning(message, ...details);
};

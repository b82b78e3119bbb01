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

const IGNORED_WARNINGS = [
  // moti reads React Native's deprecated SafeAreaView on import. The app does not use it.
  'SafeAreaView has been deprecated',
  // bottom-sheet looks up a native view, which the test renderer does not have.
  "Couldn't find the scrollable node handle id",
];
const printWarning = console.warn;
console.warn = (message, ...details) => {
  const isIgnored = IGNORED_WARNINGS.some((prefix) => String(message).startsWith(prefix));
  if (!isIgnored) printWarning(message, ...details);
};

// A zone with daylight saving time and a negative offset exposes code that assumes UTC.
process.env.TZ = 'America/New_York';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@notifee',
  '@sentry/react-native',
  'i18n-js',
  'lucide-react-native',
  'make-plural',
  'moti',
  'nativewind',
  'standard-navigation',
];

const sharedConfig = {
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

function createProject(platform, testPathIgnorePatterns) {
  return {
    ...sharedConfig,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testPathIgnorePatterns: ['/node_modules/', ...testPathIgnorePatterns],
  };
}

module.exports = {
  // The first render in a worker transforms every library that the app imports.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['\\.android\\.test\\.']),
    // The domain rules and the durability tests do not depend on the platform, so they run once.
    createProject('android', [
      '\\.ios\\.test\\.',
      '<rootDir>/src/domain/',
      '<rootDir>/test/durability/',
    ]),
  ],
};

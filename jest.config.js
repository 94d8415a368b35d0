const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@gorhom',
  'nativewind',
  'reanimated-color-picker',
  'culori',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/support/skia-environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['@shopify/react-native-skia/jestSetup.js', 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/empty-module.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  // The default leaves one core idle, which halves the speed on a two-core machine.
  maxWorkers: '100%',
  // With an empty cache, the first test of a file also waits for Babel to transform the app.
  testTimeout: 300_000,
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
    // The remaining suites have no platform-dependent behaviour, so they run once.
    createProject('android', ['<rootDir>/test/{acceptance,services/device}/**/*.test.{ts,tsx}']),
  ],
};

const shipsAsModules = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'fast-check',
  'pure-rand',
  'standard-navigation',
];
const transformIgnorePatterns = [`node_modules/(?!(${shipsAsModules.join('|')}))`];
const plainNodeTests = ['<rootDir>/src/domain/', '<rootDir>/tests/native/'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'domain',
      testEnvironment: 'node',
      testMatch: plainNodeTests.map((folder) => `${folder}**/*.test.ts`),
      transform: { '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
      transformIgnorePatterns,
      setupFiles: ['<rootDir>/tests/support/seedProperties.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/{src,tests}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: plainNodeTests,
      transformIgnorePatterns,
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/seedProperties.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/nativeStandIns.ts'],
    },
  ],
};

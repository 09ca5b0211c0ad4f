/** Packages that publish ES modules or JSX. */
const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@rneui',
  '@shopify/flash-list',
  '@point-of-sale',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['__tests__', 'src', 'dev', 'domain'].map(name => `<rootDir>/${name}`),
  // Vitest runs the .test.ts files.
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
});

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  testTimeout: 60_000,
};

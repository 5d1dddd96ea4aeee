const preset = require('jest-expo/jest-preset');

const SOURCE = '\\.[jt]sx?$';
const [transformer, babel] = preset.transform[SOURCE];
const [libraries, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {
    [SOURCE]: [transformer, { ...babel, plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  // Metro takes this from source, where its worklets can be found.
  moduleNameMapper: {
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
  },
  // These ship only ES modules.
  transformIgnorePatterns: [
    libraries.replace(
      '(?!(',
      '(?!(nanoid|@noble/hashes|@shopify/flash-list|@lodev09/react-native-true-sheet|',
    ),
    ...otherPatterns,
  ],
  // The first test of a cold run compiles the whole app.
  testTimeout: 180_000,
  maxWorkers: 2,
};

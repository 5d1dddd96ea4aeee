const preset = require('jest-expo/jest-preset');

const [libraries, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // These two ship only ES modules.
  transformIgnorePatterns: [
    libraries.replace('(?!(', '(?!(nanoid|@shopify/flash-list|'),
    ...otherPatterns,
  ],
  // The first test of a cold run compiles the whole app.
  testTimeout: 180_000,
  maxWorkers: 2,
};

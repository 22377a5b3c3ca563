const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Published only as ES modules. */
const EXTRA_TRANSFORMED_PACKAGES = 'p-timeout|';

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${EXTRA_TRANSFORMED_PACKAGES}`),
    ),
  })),
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Published only as ES modules, which Jest must translate.
const ES_MODULES =
  'immer|react-redux|@reduxjs|@shopify/flash-list|ensure-string|@exodus/bytes|read-excel-file';

const phone = (system, testMatch) => ({
  displayName: system,
  preset: `jest-expo/${system}`,
  testMatch,
  setupFilesAfterEnv: ['<rootDir>/tools/testing/setUpPhone.ts'],
  transformIgnorePatterns: [
    transformIgnorePatterns[0].replace('(?!(', `(?!(${ES_MODULES}|`),
    ...transformIgnorePatterns.slice(1),
  ],
  modulePathIgnorePatterns: ['<rootDir>/.build'],
});

module.exports = {
  testTimeout: 60_000,
  globalSetup: '<rootDir>/tools/testing/setUpRun.js',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,tools}/**/*.test.ts', '!**/*.{phone,android}.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
      modulePathIgnorePatterns: ['<rootDir>/.build'],
    },
    phone('android', ['<rootDir>/src/**/*.{phone,android}.test.{ts,tsx}']),
    phone('ios', ['<rootDir>/src/**/*.phone.test.{ts,tsx}']),
  ],
};

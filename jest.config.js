const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const esmPackages = [
  '@hugeicons',
  '@gorhom',
  '@shopify/flash-list',
  'd3-shape',
  'd3-path',
  'otpauth',
  'p-limit',
  'yocto-queue',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${esmPackages.join('|')}|`),
  ),
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
};

const project = (displayName, platform, folder) => ({
  ...shared,
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/${folder}/**/*.test.{js,jsx}`],
});

module.exports = {
  globalSetup: '<rootDir>/scripts/buildPages.js',
  testTimeout: 60_000,
  projects: [
    project('logic', 'ios', 'logic'),
    project('faults', 'ios', 'faults'),
    project('ios', 'ios', 'screens'),
    project('android', 'android', 'screens'),
  ],
};

// These ship as ES modules or with Flow types, so Babel has to see them.
const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
];

// `*.test.tsx` runs here, once as each phone. `*.test.ts` runs on Node, under vitest.
module.exports = {
  // With a cold cache, the first test waits for Babel to transform most of the app.
  testTimeout: 240_000,
  // One process, so that the phones can share that work.
  maxWorkers: 1,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['<rootDir>/test/jest-setup.js'],
    transform: { '\\.[jt]sx?$': ['<rootDir>/test/jest-transform.js', { platform }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};

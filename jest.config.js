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
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/test/jest-setup.js'],
    // With the React Compiler on, as in the app, so that tests see the same renders.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
          // Metro answers import() in the app. Jest only knows require().
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};

// Published as ES modules, which Jest has to compile.
const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'react-redux',
  '@reduxjs',
  '@standard-schema',
  'immer',
  'make-plural',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/**/*.test.ts?(x)'],
      // The preset's own Babel options name the platform; ES modules that end in .mjs need them too.
      transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [
        `/node_modules/(?!${COMPILED.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
      ],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    };
  }),
};

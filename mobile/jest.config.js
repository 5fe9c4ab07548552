// These ship only as ES modules or JSX, so Babel has to read them.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
];

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.js'],
    moduleNameMapper: { '^axios$': 'axios/dist/node/axios.cjs' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
};

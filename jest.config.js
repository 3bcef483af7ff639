// A zone far from UTC and off the hour exposes any use of the phone's own zone.
process.env.TZ = 'Pacific/Chatham';

/** Packages whose names start like this need Babel before Jest can load them. */
const unbuilt = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify',
  '@formatjs',
  'uuid',
];

/** Jest runs what needs React Native itself: the phone's adapters and every route. */
module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/device', '<rootDir>/test/render'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/render/nativeMocks.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${unbuilt.join('|')})`,
      '/@react-native/babel-preset/',
    ],
    clearMocks: true,
  })),
};

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['app', 'components', 'src'],
  testMatch: ['**/*.phone.test.{ts,tsx}'],
  transform: {
    ...require(`jest-expo/${platform}/jest-preset`).transform,
    // Metro resolves import() itself; jest cannot.
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform }, plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  setupFilesAfterEnv: ['<rootDir>/src/testing/phone-fakes.tsx'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Calls reach the real server through Node's own HTTP.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^ws$': '<rootDir>/node_modules/ws/index.js',
  },
  transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|@react-navigation|@sentry|standard-navigation|d3-|internmap))', 'react-native-reanimated/plugin'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, forceExit: true };

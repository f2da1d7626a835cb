const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'any-ascii',
];

function buildProject(platform) {
  // This caller makes babel-preset-expo run React Compiler, as it does for the real bundle.
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/frontend', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/**/*.test.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/frontend/$1', '^@tests/(.*)$': '<rootDir>/tests/$1' },
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: ['<rootDir>/tests/support/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  };
}

module.exports = { projects: ['android', 'ios'].map(buildProject), testTimeout: 120_000 };

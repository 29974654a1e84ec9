const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@hookform',
  'phosphor-react-native',
];

const project = (platform, testMatch) => ({
  displayName: platform,
  testMatch,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeMocks.ts'],
  setupFilesAfterEnv: ['quietConsole', 'stillTimers', 'freshStart'].map(
    (name) => `<rootDir>/test/${name}.ts`,
  ),
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  // What renders (.tsx) runs under both presets. Logic (.ts) is the same on both, so it runs once.
  projects: [project('ios', ['**/*.test.{ts,tsx}']), project('android', ['**/*.test.tsx'])],
  // A screen's first render compiles React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  maxWorkers: '100%',
};

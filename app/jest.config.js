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

const project = (platform) => ({
  displayName: platform,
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

// A screen's first render compiles React Native, which is slow on a cold cache.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };

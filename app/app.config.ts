import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Relève',
  slug: 'releve',
  scheme: 'releve',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: { serverUrl: 'http://localhost:3000' },
} satisfies ExpoConfig;

import Constants from 'expo-constants';
import { z } from 'zod';

const { serverUrl: configured } = z
  .object({ serverUrl: z.string().optional() })
  .parse(Constants.expoConfig?.extra ?? {});

// Only a development build may lack the setting. Its server runs on the computer that served its code.
export const serverUrl = configured ?? `http://${new URL(import.meta.url).hostname}:3000`;

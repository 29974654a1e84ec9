import Constants from 'expo-constants';
import { z } from 'zod';

const { serverUrl: configured } = z
  .object({ serverUrl: z.string().optional() })
  .parse(Constants.expoConfig?.extra ?? {});

// Only a development build may lack the setting. The server then runs beside Metro, on its default port.
const [metroHost = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];

export const serverUrl = configured ?? `http://${metroHost}:3000`;

import Constants from 'expo-constants';
import { TurboModuleRegistry } from 'react-native';
import * as z from 'zod';

const { serverUrl: configured } = z
  .object({ serverUrl: z.string().optional() })
  .parse(Constants.expoConfig?.extra ?? {});

/** Read from the bundle's own address, since a development build has no `hostUri`. */
function metroHost() {
  const source = TurboModuleRegistry.getEnforcing<{ getConstants: () => { scriptURL: string } }>(
    'SourceCode',
  );
  return /^https?:\/\/([^:/]+)/.exec(source.getConstants().scriptURL)?.[1] ?? 'localhost';
}

// Only a development build may lack the setting. The server then runs beside Metro, on its default port.
export const serverUrl = configured ?? `http://${metroHost()}:3000`;

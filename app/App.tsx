import './src/i18n/setup';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnection } from './src/api/reachability';
import { Providers } from './src/components/Providers';
import { Entrance } from './src/navigation/Entrance';
import { restoreLanguage } from './src/stores/language';
import { restoreSession } from './src/stores/session';
import { FONT_FILES } from './src/theme';

void SplashScreen.preventAutoHideAsync();

export function App() {
  const [isReady, setReady] = useState(false);

  useEffect(() => watchConnection(), []);
  useEffect(() => {
    void Promise.allSettled([loadAsync(FONT_FILES), restoreLanguage(), restoreSession()]).then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);

  return <Providers>{isReady && <Entrance />}</Providers>;
}

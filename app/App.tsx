import '@/i18n/setup';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnection } from '@/api/reachability';
import { restoreQueries, storeQueries } from '@/api/storedQueries';
import { Providers } from '@/components/Providers';
import { SessionGate } from '@/navigation/SessionGate';
import { restoreLanguage } from '@/stores/language';
import { onSignOut, restoreSession } from '@/stores/session';
import { FONT_FILES } from '@/theme';
import { discardAllCopies } from '@/uploads/localCopy';

void SplashScreen.preventAutoHideAsync();

export function App() {
  const [isReady, setReady] = useState(false);

  useEffect(() => watchConnection(), []);
  useEffect(() => storeQueries(), []);
  useEffect(() => {
    // The app may have been closed with a document chosen or on show.
    discardAllCopies();
    return onSignOut(discardAllCopies);
  }, []);
  useEffect(() => {
    const restoringAccount = restoreSession().then(restoreQueries);
    void Promise.allSettled([loadAsync(FONT_FILES), restoreLanguage(), restoringAccount]).then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);

  return <Providers>{isReady && <SessionGate />}</Providers>;
}

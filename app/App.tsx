import '@/i18n/setup';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnection } from '@/api/reachability';
import { restoreQueries, storeQueries } from '@/api/storedQueries';
import { Providers } from '@/components/Providers';
import { SessionGate } from '@/navigation/SessionGate';
import { restoreLanguage } from '@/stores/language';
import { onSignOut, restoreSession } from '@/stores/session';
import { loadFonts } from '@/theme/loadFonts';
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
    void Promise.allSettled([loadFonts(), restoreLanguage(), restoringAccount]).then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);

  return <Providers>{isReady && <SessionGate />}</Providers>;
}

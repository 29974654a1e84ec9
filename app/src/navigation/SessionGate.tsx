import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { savePreferences } from '@/api/profile';
import { loadMe, signOut } from '@/api/session';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Failure } from '@/components/Failure';
import { Loading } from '@/components/Loading';
import { Screen } from '@/components/Screen';
import { ProfileSetupScreen } from '@/screens/Profile/ProfileSetupScreen';
import { WelcomeScreen } from '@/screens/Welcome/WelcomeScreen';
import { useOnline } from '@/stores/connection';
import { useLocale } from '@/stores/language';
import { useMe, useSession } from '@/stores/session';
import { SignedIn } from './SignedIn';

/**
 * Leads from Welcome through profile setup into the app. Both come before the navigator,
 * which therefore still finds the link that the app was opened with.
 */
export function SessionGate() {
  const isSignedIn = useSession(({ tokens }) => tokens !== null);
  const generation = useSession((session) => session.generation);
  return (
    <ErrorBoundary FallbackComponent={Crashed}>
      {isSignedIn ? <Account key={generation} /> : <WelcomeScreen />}
    </ErrorBoundary>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyView icon="warning" title={t('common.crashed')}>
      <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
    </EmptyView>
  );
}

function Account() {
  const { t } = useTranslation();
  const isKnown = useSession(({ me }) => me !== null);
  // As a query, the account is fetched again on each return to the foreground or to the network.
  const { error, isFetching, refetch } = useQuery({ queryKey: ['account'], queryFn: loadMe });
  if (isKnown) return <KnownAccount />;
  if (!error || isFetching) return <Loading />;
  return (
    <Screen title="Relève" footer={<Button kind="text" label={t('common.signOut')} onPress={signOut} />}>
      <Failure error={error} onRetry={refetch} />
    </Screen>
  );
}

function KnownAccount() {
  const { profile, role } = useMe();
  // Setup goes on to upload documents once the profile exists, so it says itself when it is over.
  const [isSettingUp, setSettingUp] = useState(profile === null && role === 'instructor');
  useMailLanguage();
  return isSettingUp ? <ProfileSetupScreen onDone={() => setSettingUp(false)} /> : <SignedIn />;
}

/** Has the server write its mails in the app's language. */
function useMailLanguage() {
  const locale = useLocale();
  const isOnline = useOnline();
  useEffect(() => {
    // Not a dependency: two devices in different languages would keep correcting each other.
    const saved = useSession.getState().me?.profile?.locale;
    if (isOnline && saved && saved !== locale) savePreferences({ locale }).catch(() => undefined);
  }, [locale, isOnline]);
}

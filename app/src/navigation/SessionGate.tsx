import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { meQuery, savePreferences, useMe } from '@/api/me';
import { signOut } from '@/api/session';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Failure } from '@/components/Failure';
import { Loading } from '@/components/Loading';
import { Screen } from '@/components/Screen';
import { WelcomeScreen } from '@/screens/Welcome/WelcomeScreen';
import { useOnline } from '@/stores/connection';
import { markLanguageSent, useLanguage } from '@/stores/language';
import { useSession } from '@/stores/session';
import { deferred, fetchAhead } from './deferred';
import { SignedIn } from './SignedIn';

const ProfileSetupScreen = deferred('ProfileSetupScreen');
const SuspendedScreen = deferred('SuspendedScreen');

/**
 * Leads from Welcome through profile setup into the app. Both come before the navigator,
 * which therefore still finds the link that the app was opened with.
 */
export function SessionGate() {
  const isSignedIn = useSession(({ tokens }) => tokens !== null);
  const generation = useSession((session) => session.generation);
  useEffect(() => fetchAhead(isSignedIn), [isSignedIn]);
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
  // The one reader that fetches: at the start, and on each return to the foreground or to the network.
  const query = useQuery(meQuery);
  if (query.data) return <KnownAccount />;
  const { error, isFetching, refetch } = query;
  if (!error || isFetching) return <Loading />;
  return (
    <Screen title="Relève" footer={<Button kind="text" label={t('common.signOut')} onPress={signOut} />}>
      <Failure error={error} onRetry={refetch} />
    </Screen>
  );
}

function KnownAccount() {
  const { profile, role, suspension } = useMe();
  // The profile exists before setup's last step (documents), so only setup can say when it is done.
  const [isSettingUp, setSettingUp] = useState(profile === null && role === 'instructor');
  useMailLanguage();
  if (suspension) return <SuspendedScreen {...suspension} />;
  return isSettingUp ? <ProfileSetupScreen onDone={() => setSettingUp(false)} /> : <SignedIn />;
}

/** Gives the account, and so its mail, the language that its user picks. The device's own never changes it. */
function useMailLanguage() {
  const { locale, isChoiceUnsent } = useLanguage();
  const isOnline = useOnline();
  const hasProfile = useMe().profile !== null;
  useEffect(() => {
    if (!isChoiceUnsent || !isOnline || !hasProfile) return;
    savePreferences({ locale }).then(
      () => markLanguageSent(locale),
      () => undefined,
    );
  }, [locale, isChoiceUnsent, isOnline, hasProfile]);
}

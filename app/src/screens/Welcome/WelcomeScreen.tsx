import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField, useCodeForm } from '@/account/CodeField';
import { PrivacyLink } from '@/account/PrivacyLink';
import { useDeletionOutcome } from '@/api/account';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LanguagePicker } from '@/components/LanguagePicker';
import { MainButton } from '@/components/MainButton';
import { KeyboardAwareScrollView } from '@/components/nativeViews';
import { useBottomClearance } from '@/components/Screen';
import { space } from '@/theme';
import { emailAwaitingCode, forgetAwaitedCode, rememberAwaitedCode } from './awaitedCode';
import { SignInForm } from './SignInForm';
import { WelcomeHeader } from './WelcomeHeader';

/** Kept between the caret and the keyboard: a hint and the button. */
const ROOM_UNDER_CARET = 120;

const forgetDeletion = () => useDeletionOutcome.setState(null);

function DeletionBanner() {
  const { t } = useTranslation();
  const outcome = useDeletionOutcome();
  useEffect(() => forgetDeletion, []);
  if (!outcome) return null;
  const tone = outcome === 'deleted' ? 'success' : 'danger';
  return <Banner tone={tone} message={t(`settings.deletion.${outcome}`)} onDismiss={forgetDeletion} />;
}

function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const form = useCodeForm(email, forgetAwaitedCode);
  const { attempt, mailing } = form;
  const sendAgain = () => mailing.mutate(undefined, { onSuccess: () => rememberAwaitedCode(email) });
  return (
    <>
      <Banner
        tone="accent"
        icon="mail"
        message={t(mailing.isSuccess ? 'welcome.codeSentAgain' : 'welcome.codeSent', { email })}
      />
      <CodeField {...form} />
      <MainButton label={t('welcome.signIn')} busy={attempt.isSaving} onPress={attempt.submit} />
      <Button label={t('welcome.sendAgain')} busy={mailing.isPending} onPress={sendAgain} />
      <Button kind="text" label={t('welcome.changeEmail')} onPress={onChangeEmail} />
    </>
  );
}

function Forms() {
  const [step, setStep] = useState<{ email: string; isAwaitingCode: boolean }>();
  useEffect(() => {
    void emailAwaitingCode().then((email) => setStep({ email: email ?? '', isAwaitingCode: email !== null }));
  }, []);
  if (!step) return null;

  const awaitCode = (email: string) => {
    rememberAwaitedCode(email);
    setStep({ email, isAwaitingCode: true });
  };
  const changeEmail = () => {
    forgetAwaitedCode();
    setStep({ ...step, isAwaitingCode: false });
  };
  return step.isAwaitingCode ? (
    <CodeForm email={step.email} onChangeEmail={changeEmail} />
  ) : (
    <SignInForm email={step.email} onCodeSent={awaitCode} />
  );
}

export function WelcomeScreen() {
  const clearance = useBottomClearance();
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_UNDER_CARET}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      contentContainerStyle={styles.page}
    >
      <StatusBar style="light" />
      <WelcomeHeader />
      <View style={[styles.forms, { paddingBottom: clearance }]}>
        <DeletionBanner />
        <Forms />
        <View style={styles.language}>
          <LanguagePicker />
        </View>
        <PrivacyLink />
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  forms: { gap: space.md, padding: space.xl },
  language: { alignSelf: 'center', minWidth: 200, marginTop: space.md },
});

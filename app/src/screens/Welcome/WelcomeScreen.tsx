import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { LanguagePicker } from '@/components/LanguagePicker';
import { useBottomClearance } from '@/components/Screen';
import { space } from '@/theme';
import { CodeForm } from './CodeForm';
import { SignInForm } from './SignInForm';
import { WelcomeHeader } from './WelcomeHeader';

/** Kept between the caret and the keyboard: a hint and the button. */
const ROOM_UNDER_CARET = 120;

export function WelcomeScreen() {
  const clearance = useBottomClearance();
  const [sent, setSent] = useState({ email: '', isAwaitingCode: false });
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
        {sent.isAwaitingCode ? (
          <CodeForm email={sent.email} onChangeEmail={() => setSent({ ...sent, isAwaitingCode: false })} />
        ) : (
          <SignInForm email={sent.email} onCodeSent={(email) => setSent({ email, isAwaitingCode: true })} />
        )}
        <View style={styles.language}>
          <LanguagePicker />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  forms: { gap: space.md, padding: space.xl },
  language: { alignSelf: 'center', minWidth: 200, marginTop: space.md },
});

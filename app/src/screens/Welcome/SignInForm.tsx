import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema, passwordSignInSchema } from '@releve/core';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { SignInFailure } from '@/account/SignInFailure';
import { requestCode, signInWithPassword } from '@/api/session';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useSubmission } from '@/components/form/useSubmission';
import { MainButton } from '@/components/MainButton';
import { Segments } from '@/components/Segments';

const signInSchema = z.discriminatedUnion('method', [
  codeRequestSchema.extend({ method: z.literal('code'), password: z.string() }),
  passwordSignInSchema.extend({ method: z.literal('password') }),
]);
type SignIn = z.infer<typeof signInSchema>;

/** Signs in with a password, or asks for a code. */
export function SignInForm({ email, onCodeSent }: { email: string; onCodeSent: (email: string) => void }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { method: 'code', email, password: '' },
  });
  const { control, setValue, clearErrors, setFocus } = form;
  const method = useWatch({ control, name: 'method' });
  const byCode = method === 'code';

  const attempt = useSubmission(form, async ({ method, email, password }) => {
    if (method === 'password') return signInWithPassword({ email, password });
    await requestCode(email);
    onCodeSent(email);
  });
  const switchTo = (chosen: SignIn['method']) => {
    setValue('method', chosen);
    clearErrors();
    attempt.dismissFailure();
  };

  return (
    <>
      <Segments
        label={t('welcome.method')}
        value={method}
        onChange={switchTo}
        options={[
          { value: 'code', label: t('welcome.byCode') },
          { value: 'password', label: t('welcome.byPassword') },
        ]}
      />
      <TextField
        control={control}
        name="email"
        label={t('welcome.email')}
        hint={byCode ? t('welcome.newHere') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={byCode ? 'send' : 'next'}
        onSubmitEditing={byCode ? attempt.submit : () => setFocus('password')}
      />
      {!byCode && (
        <TextField
          control={control}
          name="password"
          label={t('welcome.password')}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={attempt.submit}
        />
      )}
      <SignInFailure error={attempt.failure} whenWrong={t('welcome.wrongPassword')} />
      <MainButton
        label={t(byCode ? 'welcome.sendCode' : 'welcome.signIn')}
        busy={attempt.isSaving}
        onPress={attempt.submit}
      />
      {!byCode && <Button kind="text" label={t('welcome.forgotten')} onPress={() => switchTo('code')} />}
    </>
  );
}

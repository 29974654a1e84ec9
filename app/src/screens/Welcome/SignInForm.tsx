import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema, passwordSignInSchema } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requestCode, signInWithPassword } from '@/api/session';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { MainButton } from '@/components/MainButton';
import { Segments } from '@/components/Segments';
import { currentLocale } from '@/stores/language';
import { SignInFailure } from './SignInFailure';

const signInSchema = z.discriminatedUnion('method', [
  codeRequestSchema.extend({ method: z.literal('code'), password: z.string() }),
  passwordSignInSchema.extend({ method: z.literal('password') }),
]);
type SignIn = z.infer<typeof signInSchema>;

/** Signs in with a password, or asks for a code. */
export function SignInForm({ email, onCodeSent }: { email: string; onCodeSent: (email: string) => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue, clearErrors, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { method: 'code', email, password: '' },
  });
  const method = useWatch({ control, name: 'method' });
  const byCode = method === 'code';

  const attempt = useMutation({
    mutationFn: async ({ method, email, password }: SignIn) => {
      if (method === 'password') return signInWithPassword({ email, password });
      await requestCode({ email, locale: currentLocale() });
      onCodeSent(email);
    },
  });
  const submit = () => {
    if (!attempt.isPending) void handleSubmit((values) => attempt.mutate(values))();
  };
  const switchTo = (chosen: SignIn['method']) => {
    setValue('method', chosen);
    clearErrors();
    attempt.reset();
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
        onSubmitEditing={byCode ? submit : () => setFocus('password')}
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
          onSubmitEditing={submit}
        />
      )}
      <SignInFailure error={attempt.error} whenWrong={t('welcome.wrongPassword')} />
      <MainButton
        label={t(byCode ? 'welcome.sendCode' : 'welcome.signIn')}
        busy={attempt.isPending}
        onPress={submit}
      />
      {!byCode && <Button kind="text" label={t('welcome.forgotten')} onPress={() => switchTo('code')} />}
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { codeVerificationSchema } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestCode, signInWithCode } from '@/api/session';
import { TextField } from '@/components/form/TextField';
import { useSubmission } from '@/components/form/useSubmission';
import { SignInFailure } from './SignInFailure';

/** Mails codes to `email`, and signs in with the one that is typed. */
export function useCodeForm(email: string, onSignedIn: () => void) {
  const form = useForm({ resolver: zodResolver(codeVerificationSchema), defaultValues: { email, code: '' } });
  const attempt = useSubmission(form, (values) => signInWithCode(values).then(onSignedIn));
  const mailing = useMutation({
    mutationFn: () => requestCode(email),
    onMutate() {
      attempt.dismissFailure();
      form.reset();
    },
  });
  return { control: form.control, attempt, mailing };
}

export function CodeField({ control, attempt, mailing }: ReturnType<typeof useCodeForm>) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="code"
        label={t('welcome.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={attempt.submit}
      />
      <SignInFailure error={attempt.failure ?? mailing.error} whenWrong={t('welcome.wrongCode')} />
    </>
  );
}

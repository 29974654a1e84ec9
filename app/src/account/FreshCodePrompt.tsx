import { zodResolver } from '@hookform/resolvers/zod';
import { codeVerificationSchema } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { refusalCodeOf } from '@/api/failure';
import { useMe } from '@/api/me';
import { requestCode, signInWithCode } from '@/api/session';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/form/TextField';
import { useSubmission, type Submission } from '@/components/form/useSubmission';
import { currentLocale } from '@/stores/language';
import { SignInFailure } from './SignInFailure';

function CodeDialog({ onConfirmed, onDismiss }: { onConfirmed: () => void; onDismiss: () => void }) {
  const { t } = useTranslation();
  const { email } = useMe();
  const form = useForm({ resolver: zodResolver(codeVerificationSchema), defaultValues: { email, code: '' } });
  const check = useSubmission(form, (verification) => signInWithCode(verification).then(onConfirmed));
  const mailing = useMutation({ mutationFn: () => requestCode({ email, locale: currentLocale() }) });
  const { mutate: mailCode } = mailing;
  useEffect(() => mailCode(), [mailCode]);

  return (
    <Dialog
      visible
      title={t('password.codeTitle')}
      message={t('password.codeMessage', { email })}
      confirm={{ label: t('password.confirm'), busy: check.isSaving, onPress: check.submit }}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('password.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={check.submit}
      />
      <SignInFailure error={check.failure ?? mailing.error} whenWrong={t('password.wrongCode')} />
      <Button kind="text" label={t('password.resend')} busy={mailing.isPending} onPress={() => mailCode()} />
    </Dialog>
  );
}

/** When the server wants a recent code before it takes a password, asks for one and submits the form again. */
export function FreshCodePrompt({ submission }: { submission: Submission }) {
  return refusalCodeOf(submission.failure) === 'fresh_code_required' ? (
    <CodeDialog onConfirmed={submission.submit} onDismiss={submission.dismissFailure} />
  ) : null;
}

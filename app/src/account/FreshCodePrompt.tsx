import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalCodeOf } from '@/api/failure';
import { useMe } from '@/api/me';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import type { Submission } from '@/components/form/useSubmission';
import { CodeField, useCodeForm } from './CodeField';

function CodeDialog({ onConfirmed, onDismiss }: { onConfirmed: () => void; onDismiss: () => void }) {
  const { t } = useTranslation();
  const { email } = useMe();
  const form = useCodeForm(email, onConfirmed);
  const { attempt, mailing } = form;
  const { mutate: mailCode } = mailing;
  useEffect(() => mailCode(), [mailCode]);

  return (
    <Dialog
      visible
      title={t('password.codeTitle')}
      message={t('password.codeMessage', { email })}
      confirm={{ label: t('password.confirm'), busy: attempt.isSaving, onPress: attempt.submit }}
      onDismiss={onDismiss}
    >
      <CodeField {...form} />
      <Button
        kind="text"
        label={t('welcome.sendAgain')}
        busy={mailing.isPending}
        onPress={() => mailCode()}
      />
    </Dialog>
  );
}

/** When the server wants a recent code before it takes a password, asks for one and submits the form again. */
export function FreshCodePrompt({ submission }: { submission: Submission }) {
  return refusalCodeOf(submission.failure) === 'fresh_code_required' ? (
    <CodeDialog onConfirmed={submission.submit} onDismiss={submission.dismissFailure} />
  ) : null;
}

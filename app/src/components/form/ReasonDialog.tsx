import { zodResolver } from '@hookform/resolvers/zod';
import { reasonSchema } from '@releve/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../Dialog';
import { FailureBanner } from '../FailureBanner';
import { TextField } from './TextField';
import { useSubmission } from './useSubmission';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  tone?: 'accent' | 'danger';
  send: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a reason, and closes once it is sent. Dismissed, it keeps what was typed for the next time. */
export function ReasonDialog({ confirmLabel, tone = 'danger', send, onClose, ...dialog }: Props) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const { submit, isSaving, failure, dismissFailure } = useSubmission(form, async ({ reason }) => {
    await send(reason);
    onClose();
    form.reset();
  });

  function dismiss() {
    dismissFailure();
    onClose();
  }

  return (
    <Dialog
      {...dialog}
      confirm={{ label: confirmLabel, tone, busy: isSaving, onPress: submit }}
      onDismiss={dismiss}
    >
      <TextField control={form.control} name="reason" label={t('review.reason')} multiline />
      <FailureBanner error={failure} />
    </Dialog>
  );
}

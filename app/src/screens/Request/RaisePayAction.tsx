import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, payText, requestEditSchema, typedPaySchema, type RequestDetail } from '@releve/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { editRequest } from '@/api/requests';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';
import { TextField } from '@/components/form/TextField';
import { useSubmission } from '@/components/form/useSubmission';
import { typedPayOf } from '@/posting/postForm';
import { useLocale } from '@/stores/language';

const SUGGESTED_RAISE_CENTS = 500;
const formSchema = z.object({ payCents: typedPaySchema });

function RaisePayDialog({ request, onClose }: { request: RequestDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const suggested = Math.min(request.payCents + SUGGESTED_RAISE_CENTS, LIMITS.maxPayCents);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { payCents: typedPayOf(suggested, locale) },
  });
  const { submit, isSaving, failure } = useSubmission(form, (pay) =>
    editRequest(request, requestEditSchema.parse({ ...request, ...pay })).then(onClose),
  );
  return (
    <Dialog
      visible
      title={t('edit.raise.action')}
      message={t('edit.raise.message', { pay: payText(request.payCents, locale) })}
      confirm={{ label: t('common.save'), busy: isSaving, onPress: submit }}
      onDismiss={onClose}
    >
      <TextField control={form.control} name="payCents" label={t('edit.raise.pay')} inputMode="decimal" />
      <FailureBanner error={failure} />
    </Dialog>
  );
}

export function RaisePayAction({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button icon="raise" label={t('edit.raise.action')} onPress={() => setOpen(true)} />
      {isOpen && <RaisePayDialog request={request} onClose={() => setOpen(false)} />}
    </>
  );
}

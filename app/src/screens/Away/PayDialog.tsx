import { zodResolver } from '@hookform/resolvers/zod';
import { typedPaySchema } from '@releve/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/form/TextField';
import { typedPayOf } from '@/posting/postForm';
import { currentLocale } from '@/stores/language';

const formSchema = z.object({ pay: typedPaySchema });

interface Props {
  /** Names the class. */
  line: string;
  payCents: number;
  onChange: (payCents: number) => void;
  onClose: () => void;
}

export function PayDialog({ line, payCents, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { pay: typedPayOf(payCents, currentLocale()) },
  });
  const submit = () =>
    void form.handleSubmit(({ pay }) => {
      onChange(pay);
      onClose();
    })();
  return (
    <Dialog
      visible
      title={t('away.payTitle')}
      message={line}
      confirm={{ label: t('common.done'), onPress: submit }}
      onDismiss={onClose}
    >
      <TextField
        control={form.control}
        name="pay"
        label={t('post.pay')}
        hint={t('away.payHint')}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}

import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/me';
import { DayInput } from '@/components/form/DayInput';
import { DisciplinePicker } from '@/components/form/DisciplinePicker';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { DocumentInput } from '@/uploads/DocumentInput';
import type { useCertificationForm } from './useCertificationForm';

export function CertificationFields({ control }: Pick<ReturnType<typeof useCertificationForm>, 'control'>) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <Text variant="small">{t('certifications.form.whatToSend')}</Text>
      <Text variant="small" ink="muted">
        {t('certifications.form.intro')}
      </Text>
      <Field control={control} name="disciplines">
        {(input) => <DisciplinePicker label={t('certifications.form.disciplines')} {...input} />}
      </Field>
      <TextField
        control={control}
        name="number"
        label={t('certifications.form.number')}
        hint={t('certifications.form.numberHint')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="issuer"
        label={t('certifications.form.issuer')}
        hint={t('certifications.form.issuerHint')}
      />
      <Field control={control} name="expiresOn">
        {(input) => (
          <DayInput
            label={t('certifications.form.expiresOn')}
            hint={t('certifications.form.expiresOnHint')}
            min={today}
            {...input}
          />
        )}
      </Field>
      <Field control={control} name="file">
        {(input) => <DocumentInput label={t('certifications.form.document')} {...input} />}
      </Field>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { AddressField } from '@/components/form/AddressField';
import { DisciplinePicker } from '@/components/form/DisciplinePicker';
import { Field } from '@/components/form/Field';
import { RadiusSlider } from '@/components/form/RadiusSlider';
import { SubmitBar } from '@/components/form/SubmitBar';
import { TextField } from '@/components/form/TextField';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { PhotoInput } from './PhotoInput';
import type { ProfileForm } from './useProfileForm';

export function ProfileFields({ control }: Pick<ProfileForm, 'control'>) {
  const { t } = useTranslation();
  return (
    <>
      <Field control={control} name="file">
        {(input) => <PhotoInput label={t('profile.photo')} {...input} />}
      </Field>
      <TextField
        control={control}
        name="firstName"
        label={t('profile.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="lastName"
        label={t('profile.lastName')}
        autoComplete="family-name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
      />

      <SectionTitle title={t('profile.yourClasses')} />
      <Field control={control} name="disciplines">
        {(input) => <DisciplinePicker label={t('profile.disciplines')} {...input} />}
      </Field>
      <AddressField
        control={control}
        name="baseLabel"
        label={t('profile.base')}
        hint={t('profile.baseHint')}
      />
      <Field control={control} name="radiusKm">
        {(input) => <RadiusSlider label={t('profile.radius')} {...input} />}
      </Field>
    </>
  );
}

export function ProfileFooter({ label, form }: { label: string; form: ProfileForm }) {
  const { t } = useTranslation();
  return (
    <>
      {form.isPartlySaved && <Text variant="small">{t('profile.partlySaved')}</Text>}
      <SubmitBar label={label} submission={form.submission} />
    </>
  );
}

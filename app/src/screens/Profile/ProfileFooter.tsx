import { useTranslation } from 'react-i18next';
import { SubmitBar } from '@/components/form/SubmitBar';
import { Text } from '@/components/Text';
import type { ProfileForm } from './useProfileForm';

export function ProfileFooter({ label, form }: { label: string; form: ProfileForm }) {
  const { t } = useTranslation();
  return (
    <>
      {form.isPartlySaved && <Text variant="small">{t('profile.partlySaved')}</Text>}
      <SubmitBar label={label} submission={form.submission} />
    </>
  );
}

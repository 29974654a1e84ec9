import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { FormExit } from '@/components/form/FormExit';
import { ScrollScreen } from '@/components/ScrollScreen';
import { ProfileFields, ProfileFooter } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileEditScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  return (
    <ScrollScreen
      title={t(useMe().profile ? 'profile.editTitle' : 'profile.setupTitle')}
      footer={<ProfileFooter label={t('common.save')} form={form} />}
    >
      <ProfileFields control={form.control} />
      <FormExit submission={form.submission} />
    </ScrollScreen>
  );
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountRow } from '@/account/DeleteAccountRow';
import { FreshCodePrompt } from '@/account/FreshCodePrompt';
import { useMe } from '@/api/me';
import { signOut } from '@/api/session';
import { CertificationFields } from '@/certifications/CertificationFields';
import { useCertificationForm } from '@/certifications/useCertificationForm';
import { Button } from '@/components/Button';
import { SubmitBar } from '@/components/form/SubmitBar';
import { TextField } from '@/components/form/TextField';
import { LinkRow, RowGroup } from '@/components/Rows';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { ProfileFields, ProfileFooter } from './ProfileFields';
import { useProfileForm, type ProfileForm } from './useProfileForm';

interface Props {
  onDone: () => void;
}

function ProfileStep({ form }: { form: ProfileForm }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      title={t('profile.setupTitle')}
      footer={<ProfileFooter label={t('profile.continue')} form={form} />}
    >
      <SectionTitle title={t('profile.aboutYou')} aside={t('profile.step', { step: 1 })} />
      <ProfileFields control={form.control} />

      <SectionTitle title={t('settings.account')} />
      <Text ink="muted">{useMe().email}</Text>
      <TextField
        control={form.control}
        name="password"
        label={t('profile.password')}
        hint={`${t('password.rule')} ${t('profile.passwordHint')}`}
        secureTextEntry
        autoComplete="new-password"
      />
      <RowGroup>
        <LinkRow icon="signOut" label={t('common.signOut')} onPress={signOut} />
        <DeleteAccountRow />
      </RowGroup>
      <FreshCodePrompt submission={form.submission} />
    </ScrollScreen>
  );
}

function CertificationStep({ onDone }: Props) {
  const { t } = useTranslation();
  const { control, submission } = useCertificationForm({ disciplines: useMe().profile?.disciplines });
  useEffect(() => {
    if (submission.isSaved) onDone();
  }, [submission.isSaved, onDone]);

  return (
    <ScrollScreen
      title={t('profile.setupTitle')}
      footer={
        <SubmitBar
          label={t('certifications.form.submit')}
          submission={submission}
          alternative={<Button label={t('profile.later')} onPress={onDone} />}
        />
      }
    >
      <SectionTitle title={t('profile.certificationStep')} aside={t('profile.step', { step: 2 })} />
      <CertificationFields control={control} />
    </ScrollScreen>
  );
}

/** The profile is saved before the document is asked for, so a slow or failed upload costs nothing else. */
export function ProfileSetupScreen({ onDone }: Props) {
  const form = useProfileForm();
  return form.submission.isSaved ? <CertificationStep onDone={onDone} /> : <ProfileStep form={form} />;
}

import { useTranslation } from 'react-i18next';
import { DeleteAccountRow } from '@/account/DeleteAccountRow';
import { PrivacyRows } from '@/account/PrivacyRows';
import { useMe } from '@/api/me';
import { signOut } from '@/api/session';
import { LanguagePicker } from '@/components/LanguagePicker';
import { OfflineBanner } from '@/components/OfflineBanner';
import { LinkRow, RowGroup } from '@/components/Rows';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionTitle } from '@/components/SectionTitle';
import type { TabProps } from '@/navigation/routes';
import { AlertSwitches } from './AlertSwitches';
import { IdentityCard } from './IdentityCard';
import { StaffRows } from './StaffRows';

export function SettingsTab({ navigation }: TabProps<'Settings'>) {
  const { t } = useTranslation();
  const { profile, role, hasPassword } = useMe();
  return (
    <ScrollScreen title={t('tabs.Settings')}>
      <OfflineBanner />
      <IdentityCard />

      <RowGroup>
        <LinkRow
          icon="person"
          label={t(profile ? 'profile.editTitle' : 'common.createProfile')}
          onPress={() => navigation.navigate('ProfileEdit')}
        />
        {profile && (
          <LinkRow
            icon="timetable"
            label={t('timetable.title')}
            onPress={() => navigation.navigate('Timetable')}
          />
        )}
        {profile && (
          <LinkRow
            icon="clock"
            label={t('availability.title')}
            detail={t(profile.available ? 'settings.available' : 'settings.unavailable')}
            onPress={() => navigation.navigate('Availability')}
          />
        )}
        {profile && (
          <LinkRow
            icon="certificate"
            label={t('certifications.title')}
            onPress={() => navigation.navigate('Certifications')}
          />
        )}
      </RowGroup>

      {role === 'reviewer' && <StaffRows />}

      <SectionTitle title={t('common.language')} />
      <LanguagePicker />

      {profile && <AlertSwitches profile={profile} />}

      <SectionTitle title={t('settings.yourData')} />
      <PrivacyRows />

      <SectionTitle title={t('settings.account')} />
      <RowGroup>
        <LinkRow
          icon="password"
          label={t('password.title')}
          value={t(hasPassword ? 'password.set' : 'password.notSet')}
          onPress={() => navigation.navigate('Password')}
        />
        {profile && (
          <LinkRow icon="blocked" label={t('blocks.title')} onPress={() => navigation.navigate('Blocks')} />
        )}
        <LinkRow
          icon="info"
          label={t('settings.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        <LinkRow icon="signOut" label={t('common.signOut')} onPress={signOut} />
        <DeleteAccountRow />
      </RowGroup>
    </ScrollScreen>
  );
}

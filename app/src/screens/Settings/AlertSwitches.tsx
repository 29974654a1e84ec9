import type { Profile } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { savePreferences } from '@/api/me';
import { FailureBanner } from '@/components/FailureBanner';
import { RowGroup, SwitchRow } from '@/components/Rows';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { BannersDeniedHint } from '@/notifications/BannersDeniedHint';

const SWITCHES = [
  { name: 'alertBanners', icon: 'bell' },
  { name: 'alertEmails', icon: 'mail' },
] as const;

export function AlertSwitches({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const saving = useMutation({ mutationFn: savePreferences });
  const shown = saving.isPending ? { ...profile, ...saving.variables } : profile;
  return (
    <>
      <SectionTitle title={t('settings.alerts')} />
      {profile.alertBanners && <BannersDeniedHint />}
      <RowGroup>
        {SWITCHES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            label={t(`settings.${name}`)}
            detail={t(`settings.${name}Hint`)}
            value={shown[name]}
            disabled={saving.isPending}
            onChange={(isOn) => saving.mutate({ [name]: isOn })}
          />
        ))}
      </RowGroup>
      <FailureBanner error={saving.error} />
      <Text variant="small" ink="muted">
        {t('settings.alertsHint')}
      </Text>
    </>
  );
}

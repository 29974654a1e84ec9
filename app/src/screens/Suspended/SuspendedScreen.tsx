import type { Me } from '@releve/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountRow } from '@/account/DeleteAccountRow';
import { PrivacyRows } from '@/account/PrivacyRows';
import { signOut } from '@/api/session';
import { Card } from '@/components/Card';
import { IconNote } from '@/components/IconNote';
import { LanguagePicker } from '@/components/LanguagePicker';
import { OfflineBanner } from '@/components/OfflineBanner';
import { LinkRow, RowGroup } from '@/components/Rows';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { watchSuspension } from '@/live/watchSuspension';
import { useLocale } from '@/stores/language';
import { usePalette } from '@/theme';
import { momentText } from '@/utils/timeText';

/** Stands in for the whole app. */
export function SuspendedScreen({ since, reason }: NonNullable<Me['suspension']>) {
  const { t } = useTranslation();
  const locale = useLocale();
  useEffect(() => watchSuspension(), []);
  return (
    <ScrollScreen title={t('suspension.title')}>
      <OfflineBanner />
      <Card edge={usePalette().danger}>
        <IconNote icon="blocked" ink="danger" text={t('suspension.reason')} />
        <Text selectable>{reason ?? t('suspension.inherited')}</Text>
        <Text variant="caption" ink="muted">
          {momentText(since, locale)}
        </Text>
      </Card>
      <Text variant="small" ink="muted">
        {t('suspension.effects')}
      </Text>
      <PrivacyRows />
      <RowGroup>
        <LinkRow icon="signOut" label={t('common.signOut')} onPress={signOut} />
        <DeleteAccountRow />
      </RowGroup>
      <LanguagePicker />
    </ScrollScreen>
  );
}

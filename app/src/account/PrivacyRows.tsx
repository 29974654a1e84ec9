import { ACCOUNT_EXPORT_FILE_NAME, API } from '@releve/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { operatorQuery } from '@/api/account';
import { withFreshToken } from '@/api/client';
import { serverUrl } from '@/api/serverUrl';
import { FailureBanner } from '@/components/FailureBanner';
import { LinkRow, RowGroup } from '@/components/Rows';
import { downloadToShare } from '@/uploads/shareFile';
import { useOutsideLinks } from './PrivacyLink';

async function shareMyData() {
  const share = await withFreshToken((headers) =>
    downloadToShare(
      serverUrl + API.exportAccount.path,
      headers,
      ACCOUNT_EXPORT_FILE_NAME,
      'application/json',
    ),
  );
  await share();
}

/** The privacy page, one's own data as a file, and whom to write to. */
export function PrivacyRows() {
  const { t } = useTranslation();
  const { open, openPrivacyPage, failure } = useOutsideLinks();
  const { name, email } = useQuery(operatorQuery).data ?? {};
  const download = useMutation({ mutationFn: shareMyData });
  return (
    <>
      <RowGroup>
        <LinkRow
          icon="privacy"
          label={t('settings.privacy')}
          detail={name ? t('settings.runBy', { name }) : undefined}
          onPress={openPrivacyPage}
        />
        {email && (
          <LinkRow
            icon="mail"
            label={t('settings.writeToUs')}
            detail={email}
            onPress={() => open(`mailto:${email}`)}
          />
        )}
        <LinkRow
          icon="download"
          label={t('settings.download')}
          detail={download.isPending ? t('settings.downloading') : undefined}
          onPress={() => {
            if (!download.isPending) download.mutate();
          }}
        />
      </RowGroup>
      <FailureBanner error={download.error} />
      {failure}
    </>
  );
}

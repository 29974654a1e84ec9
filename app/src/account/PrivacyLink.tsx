import { API } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { serverUrl } from '@/api/serverUrl';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useLocale } from '@/stores/language';
import { openLink } from '@/utils/openLink';

export function useOutsideLinks() {
  const { t } = useTranslation();
  const locale = useLocale();
  const { mutate: open, isError } = useMutation({ mutationFn: (url: string) => openLink(url) });
  return {
    open,
    openPrivacyPage: () => open(`${new URL(serverUrl).origin}${API.readPrivacyPage.path}?lang=${locale}`),
    failure: isError && <Banner tone="danger" message={t('request.cannotOpen')} />,
  };
}

export function PrivacyLink() {
  const { t } = useTranslation();
  const { openPrivacyPage, failure } = useOutsideLinks();
  return (
    <>
      <Button kind="text" role="link" label={t('settings.privacy')} onPress={openPrivacyPage} />
      {failure}
    </>
  );
}

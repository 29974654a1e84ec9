import { payText, requestPagePath, type Locale, type RequestDetail } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { serverUrl } from '@/api/serverUrl';
import type { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import type { IconAction } from '@/components/IconAction';
import { Text } from '@/components/Text';
import { useLocale } from '@/stores/language';
import { fullName } from '@/utils/fullName';
import { requestLine } from '@/utils/requestText';

/** For a group chat while the class is open. Once it is covered, for the club, which could not open a link. */
function messageOf(request: RequestDetail, locale: Locale, t: TFunction) {
  const line = [request.title, requestLine(request, locale)].filter(Boolean).join(' · ');
  if (request.substitute) return t('request.share.covered', { name: fullName(request.substitute), line });
  const offer = t('request.share.open', { line, city: request.city, pay: payText(request.payCents, locale) });
  return `${offer}\n${serverUrl}${requestPagePath(request.id)}`;
}

/** Opens the system's share sheet. Where there is none, it shows the text to select. */
export function ShareAction({
  request,
  Control,
}: {
  request: RequestDetail;
  Control: typeof Button | typeof IconAction;
}) {
  const { t } = useTranslation();
  const message = messageOf(request, useLocale(), t);
  const { mutate, error, reset } = useMutation({ mutationFn: () => Share.share({ message }) });
  const label = t(request.substitute ? 'request.share.tellClub' : 'request.share.action');
  // A browser rejects in this way when its sheet is merely closed.
  const hasFailed = error !== null && error.name !== 'AbortError';
  return (
    <>
      <Control icon="share" label={label} onPress={mutate} />
      {hasFailed && (
        <Dialog
          visible
          title={label}
          message={t('request.share.select')}
          cancelLabel={t('common.close')}
          onDismiss={reset}
        >
          <Text selectable>{message}</Text>
        </Dialog>
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { RequestDetail } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { blockOtherParty } from '@/api/blocks';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';
import { IconNote } from '@/components/IconNote';
import { otherPartyName } from '@/requests/shownStatus';
import { announce } from '@/utils/announce';

export function BlockDialog({ request, onClose }: { request: RequestDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const name = otherPartyName(request);
  const navigation = useNavigation();
  const blocking = useMutation({
    mutationFn: () => blockOtherParty(request),
    onSuccess() {
      announce(t('blocks.done', { name }));
      if (request.mine || request.myCover) return;
      // The class is now hidden.
      onClose();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const { isSuccess, isPending } = blocking;
  return (
    <Dialog
      visible
      title={t(isSuccess ? 'blocks.done' : 'blocks.question', { name })}
      message={t('blocks.effect')}
      {...(isSuccess
        ? { cancelLabel: t('common.close') }
        : {
            confirm: {
              label: t('blocks.confirm'),
              tone: 'danger',
              busy: isPending,
              onPress: blocking.mutate,
            },
          })}
      onDismiss={onClose}
    >
      <IconNote icon="info" ink="muted" text={t('blocks.coverStands')} />
      <FailureBanner error={blocking.error} />
    </Dialog>
  );
}

import type { RequestDetail } from '@releve/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestAction } from '@/api/requests';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';

interface Props {
  request: RequestDetail;
  action: 'cancel' | 'withdraw';
  consequence: string;
}

/** Takes back a request or a cover, after asking: someone else is counting on it. */
export function UndoButton({ request, action, consequence }: Props) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const undoing = useRequestAction(request, action);

  function close() {
    setAsking(false);
    undoing.reset();
  }

  return (
    <>
      <Button tone="danger" label={t(`request.${action}.action`)} onPress={() => setAsking(true)} />
      <Dialog
        visible={isAsking}
        title={t(`request.${action}.title`)}
        message={consequence}
        confirm={{
          label: t(`request.${action}.confirm`),
          tone: 'danger',
          busy: undoing.isPending,
          onPress: () => undoing.mutate(undefined, { onSuccess: close }),
        }}
        cancelLabel={t(`request.${action}.keep`)}
        onDismiss={close}
      >
        <FailureBanner error={undoing.error} />
      </Dialog>
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '@/api/account';
import { useMe } from '@/api/me';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';
import { LinkRow } from '@/components/Rows';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const { profile } = useMe();
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useMutation({ mutationFn: deleteAccount });
  return (
    <>
      <LinkRow
        icon="trash"
        tone="danger"
        label={t('settings.deletion.action')}
        onPress={() => setIsAsking(true)}
      />
      <Dialog
        visible={isAsking}
        title={t('settings.deletion.title')}
        message={t(profile ? 'settings.deletion.message' : 'settings.deletion.withoutProfile')}
        confirm={{
          label: t('settings.deletion.confirm'),
          tone: 'danger',
          busy: deletion.isPending,
          onPress: () => deletion.mutate(),
        }}
        onDismiss={() => {
          // Closing now would look like calling it off, which it no longer can.
          if (deletion.isPending) return;
          deletion.reset();
          setIsAsking(false);
        }}
      >
        <FailureBanner error={deletion.error} />
      </Dialog>
    </>
  );
}

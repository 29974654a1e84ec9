import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deletePhoto } from '@/api/me';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';

/** Erases the saved photo at once, without the form's Save. */
export function RemovePhotoButton() {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const removal = useMutation({ mutationFn: deletePhoto });
  const close = () => {
    setIsAsking(false);
    removal.reset();
  };
  return (
    <>
      <Button kind="text" tone="danger" label={t('profile.removePhoto')} onPress={() => setIsAsking(true)} />
      <Dialog
        visible={isAsking}
        title={t('profile.removePhotoTitle')}
        confirm={{
          label: t('profile.confirmPhotoRemoval'),
          tone: 'danger',
          busy: removal.isPending,
          onPress: () => removal.mutate(),
        }}
        onDismiss={close}
      >
        <FailureBanner error={removal.error} />
      </Dialog>
    </>
  );
}

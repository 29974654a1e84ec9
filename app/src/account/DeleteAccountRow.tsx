import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '@/api/account';
import { useMe } from '@/api/me';
import { DeletionDialog } from '@/components/DeletionDialog';
import { LinkRow } from '@/components/Rows';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const { profile } = useMe();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <LinkRow
        icon="trash"
        tone="danger"
        label={t('settings.deletion.action')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <DeletionDialog
          title={t('settings.deletion.title')}
          message={t(profile ? 'settings.deletion.message' : 'settings.deletion.withoutProfile')}
          confirmLabel={t('settings.deletion.confirm')}
          send={deleteAccount}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

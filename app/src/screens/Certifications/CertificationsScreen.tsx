import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteDocument } from '@/api/certifications';
import { useMe } from '@/api/me';
import { documentsOf, type HeldDocument } from '@/certifications/documents';
import { DeletionDialog } from '@/components/DeletionDialog';
import { EmptyView } from '@/components/EmptyView';
import { MainButton } from '@/components/MainButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackProps } from '@/navigation/routes';
import { DocumentCard } from './DocumentCard';
import { ReplaceDialog } from './ReplaceDialog';

export function CertificationsScreen({ navigation }: StackProps<'Certifications'>) {
  const { t } = useTranslation();
  const documents = documentsOf(useMe().certifications);
  const [toReplace, setToReplace] = useState<HeldDocument | null>(null);
  const [toDelete, setToDelete] = useState<HeldDocument | null>(null);
  return (
    <ScrollScreen
      title={t('certifications.title')}
      footer={
        <MainButton label={t('certifications.add')} onPress={() => navigation.navigate('CertificationNew')} />
      }
    >
      <OfflineBanner />
      {documents.length === 0 && (
        <EmptyView
          icon="certificate"
          title={t('certifications.empty')}
          message={t('certifications.emptyHint')}
        />
      )}
      {documents.map((document) => (
        <DocumentCard
          key={document.id}
          document={document}
          onReplace={() => setToReplace(document)}
          onDelete={() => setToDelete(document)}
        />
      ))}
      {toReplace && <ReplaceDialog document={toReplace} onClose={() => setToReplace(null)} />}
      {toDelete && (
        <DeletionDialog
          title={t('certifications.delete.title')}
          message={t(
            toDelete.certifications.some(({ status }) => status === 'approved')
              ? 'certifications.delete.approvedMessage'
              : 'certifications.delete.message',
          )}
          confirmLabel={t('certifications.delete.confirm')}
          send={() => deleteDocument(toDelete.id)}
          onClose={() => setToDelete(null)}
        />
      )}
    </ScrollScreen>
  );
}

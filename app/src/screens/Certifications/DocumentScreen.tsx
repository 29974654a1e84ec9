import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { documentsOf } from '@/certifications/documents';
import { EmptyView } from '@/components/EmptyView';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackProps } from '@/navigation/routes';
import { StoredDocument } from '@/uploads/DocumentView';

export function DocumentScreen({ route }: StackProps<'Document'>) {
  const { t } = useTranslation();
  const document = documentsOf(useMe().certifications).find(({ id }) => id === route.params.id);
  return (
    <ScrollScreen title={t('certifications.documentTitle')}>
      {document ? (
        <StoredDocument file={document} />
      ) : (
        <EmptyView icon="document" title={t('certifications.gone')} />
      )}
    </ScrollScreen>
  );
}

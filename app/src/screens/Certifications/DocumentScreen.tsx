import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { EmptyView } from '@/components/EmptyView';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackProps } from '@/navigation/routes';
import { DocumentView, useDocument } from '@/uploads/DocumentView';
import { ownDocuments, type OwnDocument } from './ownDocuments';

function Content({ document }: { document: OwnDocument }) {
  return <DocumentView {...useDocument(document)} />;
}

export function DocumentScreen({ route }: StackProps<'Document'>) {
  const { t } = useTranslation();
  const document = ownDocuments(useMe().certifications).find(({ id }) => id === route.params.id);
  return (
    <ScrollScreen title={t('certifications.documentTitle')}>
      <OfflineBanner />
      {document ? (
        <Content document={document} />
      ) : (
        <EmptyView icon="document" title={t('certifications.gone')} />
      )}
    </ScrollScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/Dialog';

export function ReplaceDraftDialog({ onReplace, onKeep }: { onReplace: () => void; onKeep: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      visible
      title={t('post.replaceDraft')}
      message={t('post.replaceDraftDetail')}
      confirm={{ label: t('post.replace'), tone: 'danger', onPress: onReplace }}
      cancelLabel={t('post.keepDraft')}
      onDismiss={onKeep}
    />
  );
}

import { disciplinesText, type PendingDocument } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { reviewDocument } from '@/api/certifications';
import { Button } from '@/components/Button';
import { FailureBanner } from '@/components/FailureBanner';
import { ReasonDialog } from '@/components/form/ReasonDialog';
import { MainButton } from '@/components/MainButton';
import { useLocale } from '@/stores/language';
import { space } from '@/theme';

interface Props {
  document: PendingDocument;
  tickedIds: string[];
  isDocumentShown: boolean;
  onReviewed: () => void;
}

/** Approving rejects the disciplines left unticked, so it then asks for a reason, as rejecting does. */
export function ReviewActions({ document, tickedIds, isDocumentShown, onReviewed }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isAsking, setIsAsking] = useState(false);
  const [isPartial, setIsPartial] = useState(false);
  const allBut = (ids: string[]) => document.certifications.filter(({ id }) => !ids.includes(id));
  const unticked = allBut(tickedIds).map(({ discipline }) => discipline);

  async function decide(approve: string[], reason?: string) {
    await reviewDocument(document.id, { approve, reject: allBut(approve).map(({ id }) => id), reason });
    onReviewed();
  }
  const approval = useMutation({ mutationFn: () => decide(tickedIds) });

  function askReason({ partial }: { partial: boolean }) {
    setIsPartial(partial);
    setIsAsking(true);
  }

  return (
    <>
      <FailureBanner error={approval.error} />
      <View style={styles.actions}>
        <Button
          tone="danger"
          label={t('review.reject')}
          disabled={approval.isPending}
          onPress={() => askReason({ partial: false })}
        />
        <View style={styles.main}>
          <MainButton
            label={
              unticked.length === 0
                ? t('review.approve')
                : t('review.approveSome', { ticked: tickedIds.length, total: document.certifications.length })
            }
            busy={approval.isPending}
            disabled={!isDocumentShown || tickedIds.length === 0}
            onPress={() => (unticked.length === 0 ? approval.mutate() : askReason({ partial: true }))}
          />
        </View>
      </View>
      <ReasonDialog
        visible={isAsking}
        title={
          isPartial
            ? t('review.partialTitle', { disciplines: disciplinesText(unticked, locale) })
            : t('review.rejectTitle')
        }
        message={t('review.rejectMessage', { name: document.applicant.firstName })}
        confirmLabel={t(isPartial ? 'review.confirmPartial' : 'review.confirmRejection')}
        tone={isPartial ? 'accent' : 'danger'}
        send={(reason) => decide(isPartial ? tickedIds : [], reason)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: space.md }, main: { flex: 1 } });

import { zodResolver } from '@hookform/resolvers/zod';
import { disciplinesText, reasonSchema, type PendingDocument } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { reviewDocument } from '@/api/certifications';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';
import { TextField } from '@/components/form/TextField';
import { useSubmission } from '@/components/form/useSubmission';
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
    setIsAsking(false);
    onReviewed();
  }
  const approval = useMutation({ mutationFn: () => decide(tickedIds) });
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const rejection = useSubmission(form, ({ reason }) => decide(isPartial ? tickedIds : [], reason));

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
            disabled={!isDocumentShown || tickedIds.length === 0 || rejection.isSaving}
            onPress={() => (unticked.length === 0 ? approval.mutate() : askReason({ partial: true }))}
          />
        </View>
      </View>
      <Dialog
        visible={isAsking}
        title={
          isPartial
            ? t('review.partialTitle', { disciplines: disciplinesText(unticked, locale) })
            : t('review.rejectTitle')
        }
        message={t('review.rejectMessage', { name: document.applicant.firstName })}
        confirm={{
          label: t(isPartial ? 'review.confirmPartial' : 'review.confirmRejection'),
          tone: isPartial ? 'accent' : 'danger',
          busy: rejection.isSaving,
          onPress: rejection.submit,
        }}
        onDismiss={() => setIsAsking(false)}
      >
        <TextField control={form.control} name="reason" label={t('review.reason')} multiline />
        <FailureBanner error={rejection.failure} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: space.md }, main: { flex: 1 } });

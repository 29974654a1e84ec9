import { zodResolver } from '@hookform/resolvers/zod';
import { reasonSchema, type PendingCertification } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { approveCertification, rejectCertification } from '@/api/certifications';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';
import { TextField } from '@/components/form/TextField';
import { useSubmission } from '@/components/form/useSubmission';
import { MainButton } from '@/components/MainButton';
import { space } from '@/theme';

interface Props {
  pending: PendingCertification;
  canApprove: boolean;
  onReviewed: () => void;
}

export function ReviewActions({ pending, canApprove, onReviewed }: Props) {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const finish = () => {
    setIsRejecting(false);
    onReviewed();
  };
  const approval = useMutation({ mutationFn: () => approveCertification(pending.id).then(finish) });
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const rejection = useSubmission(form, ({ reason }) => rejectCertification(pending.id, reason).then(finish));

  return (
    <>
      <FailureBanner error={approval.error} />
      <View style={styles.actions}>
        <Button
          tone="danger"
          label={t('review.reject')}
          disabled={approval.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <View style={styles.main}>
          <MainButton
            label={t('review.approve')}
            busy={approval.isPending}
            disabled={!canApprove || rejection.isSaving}
            onPress={() => approval.mutate()}
          />
        </View>
      </View>
      <Dialog
        visible={isRejecting}
        title={t('review.rejectTitle')}
        message={t('review.rejectMessage', { name: pending.applicant.firstName })}
        confirm={{
          label: t('review.confirmRejection'),
          tone: 'danger',
          busy: rejection.isSaving,
          onPress: rejection.submit,
        }}
        onDismiss={() => setIsRejecting(false)}
      >
        <TextField control={form.control} name="reason" label={t('review.reason')} multiline />
        <FailureBanner error={rejection.failure} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: space.md }, main: { flex: 1 } });

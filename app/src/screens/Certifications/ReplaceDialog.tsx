import { useNavigation } from '@react-navigation/native';
import { disciplinesText } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { submitCertification } from '@/api/certifications';
import { failureOf } from '@/api/failure';
import type { Upload } from '@/api/upload';
import { replaceableOf, type HeldDocument } from '@/certifications/documents';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';
import { UploadProgress } from '@/components/form/SubmitBar';
import { IconNote } from '@/components/IconNote';
import { useLocale } from '@/stores/language';
import { pickDocument, pickPhoto } from '@/uploads/pickers';
import { usePicking } from '@/uploads/usePicking';

interface Props {
  document: HeldDocument;
  onClose: () => void;
}

/** Sends a new file as soon as it is picked, with the same details. */
export function ReplaceDialog({ document, onClose }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const { id, number, issuer, expiresOn } = document;
  const replaced = replaceableOf(document);
  const disciplines = replaced.map(({ discipline }) => discipline);
  const [shareSent, setShareSent] = useState(0);
  const sending = useMutation({
    mutationFn: (file: Upload) =>
      submitCertification({ disciplines, number, issuer, expiresOn, replaces: id }, file, setShareSent),
  });
  const send = (file: Upload) => sending.mutate(file, { onSuccess: onClose });
  const { pick, isPicking, fault } = usePicking(sending.variables ?? null, send);
  const failure = sending.error && failureOf(sending.error);
  const refusedFile = failure?.kind === 'refused' ? failure.fields?.file : undefined;
  const fileFault = fault ?? (refusedFile && t(`fields.${refusedFile}`));
  const openForm = () => {
    onClose();
    navigation.navigate('CertificationNew', replaced[0] && { replacedId: replaced[0].id });
  };

  return (
    <Dialog
      visible
      title={t('certifications.replace.title')}
      message={t('certifications.replace.message', { disciplines: disciplinesText(disciplines, locale) })}
      onDismiss={onClose}
    >
      {replaced[0]?.status === 'approved' && (
        <IconNote icon="info" ink="muted" text={t('certifications.replace.staysValid')} />
      )}
      {sending.isPending ? (
        <UploadProgress share={shareSent} />
      ) : (
        <>
          {fileFault ? <Banner tone="danger" message={fileFault} /> : <FailureBanner error={sending.error} />}
          {sending.isError && !fileFault && (
            <Button label={t('common.retry')} onPress={() => send(sending.variables)} />
          )}
          <Button
            icon="camera"
            label={t('uploads.choosePhoto')}
            disabled={isPicking}
            onPress={() => pick(pickPhoto)}
          />
          <Button
            icon="document"
            label={t('uploads.chooseFile')}
            disabled={isPicking}
            onPress={() => pick(pickDocument)}
          />
          <Button icon="edit" label={t('certifications.replace.withDetails')} onPress={openForm} />
        </>
      )}
    </Dialog>
  );
}

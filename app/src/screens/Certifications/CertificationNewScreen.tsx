import type { Certification } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { fileIdOf } from '@/api/files';
import { useMe } from '@/api/me';
import { CertificationFields } from '@/certifications/CertificationFields';
import { useCertificationForm } from '@/certifications/useCertificationForm';
import { FormExit } from '@/components/form/FormExit';
import { SubmitBar } from '@/components/form/SubmitBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackProps } from '@/navigation/routes';

/** A renewal has a new expiry date, and leaves the approved document in force. Any other takes the old one's place. */
function carriedOver({ fileUrl, number, issuer, expiresOn, status }: Certification, all: Certification[]) {
  const isRenewal = status === 'approved';
  const disciplines = all
    .filter((other) => other.fileUrl === fileUrl && other.status !== (isRenewal ? 'rejected' : 'approved'))
    .map(({ discipline }) => discipline);
  return { disciplines, number, issuer, ...(!isRenewal && { expiresOn, replaces: fileIdOf(fileUrl) }) };
}

export function CertificationNewScreen({ route }: StackProps<'CertificationNew'>) {
  const { t } = useTranslation();
  const { certifications } = useMe();
  const replaced = certifications.find(({ id }) => id === route.params?.replacedId);
  const { control, submission } = useCertificationForm(replaced ? carriedOver(replaced, certifications) : {});
  return (
    <ScrollScreen
      title={t('certifications.add')}
      footer={<SubmitBar label={t('certifications.form.submit')} submission={submission} />}
    >
      <CertificationFields control={control} />
      <FormExit submission={submission} />
    </ScrollScreen>
  );
}

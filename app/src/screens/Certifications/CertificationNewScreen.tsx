import type { Certification } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { CertificationFields } from '@/certifications/CertificationFields';
import { useCertificationForm } from '@/certifications/useCertificationForm';
import { FormExit } from '@/components/form/FormExit';
import { SubmitBar } from '@/components/form/SubmitBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackProps } from '@/navigation/routes';

/** A renewal has a new expiry date, whereas a rejected certification usually needs only a better document. */
const carriedOver = (
  { fileUrl, number, issuer, expiresOn, status }: Certification,
  all: Certification[],
) => ({
  disciplines: all
    .filter((other) => other.fileUrl === fileUrl && [status, 'pending'].includes(other.status))
    .map(({ discipline }) => discipline),
  number,
  issuer,
  expiresOn: status === 'rejected' ? expiresOn : undefined,
});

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

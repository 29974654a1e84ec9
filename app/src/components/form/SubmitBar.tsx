import { useTranslation } from 'react-i18next';
import { UploadProgress } from '../../uploads/UploadProgress';
import { FailureBanner } from '../FailureBanner';
import { MainButton } from '../MainButton';
import { OfflineBanner } from '../OfflineBanner';
import { Text } from '../Text';
import type { Submission } from './useSubmission';

/** A form's main action, under what stands in its way, since the field at fault may be out of view. */
export function SubmitBar({ label, submission }: { label: string; submission: Submission }) {
  const { t } = useTranslation();
  const { failure, hasRefusedFields, sentShare, isSaving, submit } = submission;
  return (
    <>
      {failure ? <FailureBanner error={failure} /> : <OfflineBanner message={t('failures.offline')} />}
      {hasRefusedFields && (
        <Text variant="small" ink="danger">
          {t('inputs.checkFields')}
        </Text>
      )}
      {sentShare !== null && <UploadProgress share={sentShare} />}
      <MainButton label={label} onPress={submit} busy={isSaving} />
    </>
  );
}

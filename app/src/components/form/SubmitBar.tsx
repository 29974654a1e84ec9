import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { FailureBanner } from '../FailureBanner';
import { MainButton } from '../MainButton';
import { OfflineBanner } from '../OfflineBanner';
import { CheckFields } from './CheckFields';
import { UploadProgress } from './UploadProgress';
import type { Submission } from './useSubmission';

interface Props {
  label: string;
  submission: Submission;
  /** Another way out, beside the main one. */
  alternative?: ReactNode;
}

/** A form's main action, under what stands in its way. */
export function SubmitBar({ label, submission, alternative }: Props) {
  const { t } = useTranslation();
  const { failure, hasRefusedFields, sentShare, isSaving, submit } = submission;
  return (
    <>
      {failure ? <FailureBanner error={failure} /> : <OfflineBanner message={t('failures.offline')} />}
      {hasRefusedFields && <CheckFields />}
      {sentShare !== null && <UploadProgress share={sentShare} />}
      <View style={styles.actions}>
        {alternative}
        <View style={styles.main}>
          <MainButton label={label} onPress={submit} busy={isSaving} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: space.sm }, main: { flex: 1 } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { space } from '@/theme';
import { FailureBanner } from '../FailureBanner';
import { MainButton } from '../MainButton';
import { OfflineBanner } from '../OfflineBanner';
import { Text } from '../Text';
import type { Submission } from './useSubmission';

/** Shown by the submit button, since the field at fault may be out of view. */
export function CheckFields() {
  const { t } = useTranslation();
  return (
    <Text variant="small" ink="danger">
      {t('inputs.checkFields')}
    </Text>
  );
}

export function UploadProgress({ share }: { share: number }) {
  const { t } = useTranslation();
  return (
    <View style={{ gap: space.xs }}>
      <Text variant="small" ink="muted">
        {t('uploads.sending', { percent: Math.floor(share * 100) })}
      </Text>
      {/* On the web the bar takes its parent's height. */}
      <View style={{ height: space.xs }}>
        <ProgressBar aria-label={t('uploads.progress')} animatedValue={share} />
      </View>
    </View>
  );
}

interface Props {
  label: string;
  submission: Submission;
  /** A secondary button, beside the main one. */
  alternative?: ReactNode;
}

/** A form's submit button, with any failure or progress above it. */
export function SubmitBar({ label, submission, alternative }: Props) {
  const { t } = useTranslation();
  const { failure, hasRefusedFields, sentShare, isSaving, submit } = submission;
  return (
    <>
      {failure ? <FailureBanner error={failure} /> : <OfflineBanner message={t('common.failures.offline')} />}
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

import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { deletePhoto, useMe } from '@/api/me';
import type { Upload } from '@/api/upload';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { DeletionDialog } from '@/components/DeletionDialog';
import { InputFrame, type InputProps } from '@/components/form/InputFrame';
import { corners, space } from '@/theme';
import { pickPhoto } from '@/uploads/pickers';
import { usePicking } from '@/uploads/usePicking';

const SIZE = 64;

/** Erases the saved photo at once, without the form's Save. */
function RemovePhotoButton() {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button kind="text" tone="danger" label={t('profile.removePhoto')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <DeletionDialog
          title={t('profile.removePhotoTitle')}
          confirmLabel={t('profile.confirmPhotoRemoval')}
          send={deletePhoto}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

/** The value is a new photo, or null to keep the profile's. */
export function PhotoInput({ value, onChange, error, ...frame }: InputProps<Upload | null>) {
  const { t } = useTranslation();
  const { profile, email } = useMe();
  const { pick, isPicking, fault } = usePicking(value, onChange);
  return (
    <InputFrame {...frame} error={fault ?? error}>
      <View style={styles.row}>
        {value ? (
          <Image accessibilityLabel={value.name} source={{ uri: value.uri }} style={styles.preview} />
        ) : (
          <Avatar name={profile?.firstName ?? email} photoUrl={profile?.photoUrl ?? null} size={SIZE} />
        )}
        <View style={styles.action}>
          {value ? (
            <Button icon="close" label={t('profile.dropPhoto')} onPress={() => onChange(null)} />
          ) : (
            <Button
              icon="camera"
              label={t('uploads.choosePhoto')}
              busy={isPicking}
              onPress={() => pick(pickPhoto)}
            />
          )}
          {!value && profile?.photoUrl && <RemovePhotoButton />}
        </View>
      </View>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  preview: { width: SIZE, height: SIZE, borderRadius: corners.round },
  action: { flexShrink: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Upload } from '@/api/upload';
import { Button } from '@/components/Button';
import { InputFrame, type InputProps } from '@/components/form/InputFrame';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { pickDocument, pickPhoto } from './pickers';
import { usePicking } from './usePicking';

export function DocumentInput({ value, onChange, error, ...frame }: InputProps<Upload | null, Upload>) {
  const { t } = useTranslation();
  const { pick, isPicking, fault } = usePicking(value, onChange);
  return (
    <InputFrame {...frame} error={fault ?? error}>
      {isPicking && <Spinner />}
      {value && (
        <View style={styles.chosen}>
          <Icon name="document" ink="accent" weight="duotone" />
          <Text numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
            {value.name}
          </Text>
        </View>
      )}
      <Button icon="camera" label={t('uploads.choosePhoto')} onPress={() => pick(pickPhoto)} />
      <Button icon="document" label={t('uploads.chooseFile')} onPress={() => pick(pickDocument)} />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  chosen: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  name: { flex: 1 },
});

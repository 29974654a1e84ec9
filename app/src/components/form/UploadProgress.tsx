import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { space } from '@/theme';
import { Text } from '../Text';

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

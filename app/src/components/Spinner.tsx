import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette, type Ink } from '@/theme';

export function Spinner({ ink = 'accent', size }: { ink?: Ink; size?: 'large' }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={usePalette()[ink]} size={size} />;
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { CountBadge } from './CountBadge';
import { IconAction } from './IconAction';

export function Bell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, unreadCount: count } = useMe();
  if (!profile) return null;
  return (
    <View>
      <IconAction
        icon="bell"
        label={count > 0 ? t('common.bellUnread', { count }) : t('common.bell')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <CountBadge count={count} />
    </View>
  );
}

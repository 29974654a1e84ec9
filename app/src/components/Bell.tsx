import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';
import { useMe } from '@/api/me';
import { themedStyles } from '@/theme';
import { IconAction } from './IconAction';

const HIGHEST_SHOWN = 99;

export function Bell() {
  const { t } = useTranslation();
  const styles = useStyles();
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
      {count > 0 && (
        <View aria-hidden style={styles.corner}>
          <Badge size={18} style={styles.count}>
            {count > HIGHEST_SHOWN ? `${HIGHEST_SHOWN}+` : count}
          </Badge>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  corner: { position: 'absolute', top: 2, right: 0, pointerEvents: 'none' },
  count: { backgroundColor: palette.accentFill, color: palette.onFill, fontSize: 11 },
}));

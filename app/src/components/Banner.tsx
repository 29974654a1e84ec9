import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corners, space, TOUCH_TARGET, usePalette, type Tone } from '@/theme';
import { Icon } from './Icon';
import { IconAction } from './IconAction';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const ICON_OF_TONE: Record<Tone, IconName> = {
  accent: 'info',
  neutral: 'info',
  success: 'confirmed',
  warning: 'warning',
  danger: 'warning',
};

interface Props {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({ tone, icon = ICON_OF_TONE[tone], title, message, action, onDismiss }: Props) {
  const { t } = useTranslation();
  const { tints } = usePalette();
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tints[tone] }]}
    >
      <View style={styles.icon}>
        <Icon name={icon} ink={tone} weight="duotone" />
      </View>
      <View style={[styles.words, action && styles.wordsOverAction]}>
        {title !== undefined && (
          <Text variant="subheading" ink={tone}>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" ink={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && <IconAction icon="close" ink={tone} label={t('common.close')} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: corners.control },
  icon: { paddingTop: space.md, paddingLeft: space.md },
  words: { flex: 1, gap: 2, padding: space.md, paddingLeft: space.sm },
  wordsOverAction: { paddingBottom: 0 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    marginLeft: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: corners.control,
  },
});

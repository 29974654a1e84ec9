import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corners, space, themedStyles } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a screen or list that has nothing to show. */
export function EmptyView({ icon, title, message, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.emblem}>
        <Icon name={icon} size={32} ink="accent" weight="duotone" />
      </View>
      <Text variant="subheading" style={styles.centred}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" ink="muted" style={styles.centred}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  emblem: {
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: corners.hero,
    backgroundColor: palette.tints.accent,
  },
  centred: { textAlign: 'center' },
  actions: { gap: space.sm, marginTop: space.sm, maxWidth: '100%' },
}));

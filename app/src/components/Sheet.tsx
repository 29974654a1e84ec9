import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, space, themedStyles } from '@/theme';
import { IconAction } from './IconAction';
import { Overlay } from './Overlay';
import { ScrollTargets } from './ScrollTargets';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, title, onDismiss, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  return (
    <Overlay visible={visible} title={title} onDismiss={onDismiss} style={styles.lowered}>
      <View style={[styles.panel, { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconAction icon="close" ink="muted" label={t('common.close')} onPress={onDismiss} />
        </View>
        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <ScrollTargets scrollView={scrollView}>{children}</ScrollTargets>
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  lowered: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: corners.hero,
    borderTopRightRadius: corners.hero,
    backgroundColor: palette.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingBottom: 0 },
  title: { flex: 1, padding: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));

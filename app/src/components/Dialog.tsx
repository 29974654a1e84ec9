import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { corners, space, themedStyles } from '@/theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  /** Left out when there is nothing to decide. */
  confirm?: { label: string; onPress: () => void; tone?: 'accent' | 'danger'; busy?: boolean };
  cancelLabel?: string;
  onDismiss: () => void;
  children?: ReactNode;
}

export function Dialog({ visible, title, message, confirm, cancelLabel, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Closing would look like calling off what has already been sent.
  const isLocked = confirm?.busy === true;
  return (
    <Overlay
      visible={visible}
      title={title}
      onDismiss={() => !isLocked && onDismiss()}
      style={styles.centred}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message !== undefined && <Text ink="neutral">{message}</Text>}
        {children}
        <View style={styles.actions}>
          {confirm && <Button {...confirm} />}
          <Button
            kind="text"
            label={cancelLabel ?? t('common.cancel')}
            disabled={isLocked}
            onPress={onDismiss}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  centred: { justifyContent: 'center', padding: space.xl },
  panel: {
    flexGrow: 0,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.md },
  actions: { gap: space.xs, marginTop: space.sm },
}));

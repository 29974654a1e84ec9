import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, textStyles, themedStyles } from '@/theme';
import { Bell } from './Bell';
import { IconAction } from './IconAction';
import { KeyboardStickyView } from './nativeViews';
import { Text } from './Text';

/** With a one-line title, and without the status bar. */
export const HEADER_HEIGHT = textStyles.heading.lineHeight + 2 * space.lg;

export interface ScreenProps {
  title: string;
  /** Icon actions, at the right of the header. */
  actions?: ReactNode;
  /** Pinned at the bottom, above the tab bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The height that the floating tab bar or the home bar hides. */
function useCoveredHeight() {
  const { bottom } = useSafeAreaInsets();
  return use(TabBarLayoutContext)?.height ?? bottom;
}

/** A list's bottom padding, so that its last row can scroll above those bars. */
export const useBottomClearance = () => useCoveredHeight() + space.lg;

function Header({ title, actions }: Pick<ScreenProps, 'title' | 'actions'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isTab = use(TabBarLayoutContext) !== undefined;
  const navigation = use(NavigationContext);
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {navigation && !isTab && (
        <IconAction icon="back" ink="text" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {actions}
      {isTab && <Bell />}
    </View>
  );
}

export function Screen({ title, actions, footer, children }: ScreenProps) {
  const styles = useStyles();
  const covered = useCoveredHeight();
  return (
    <View style={styles.screen}>
      <Header title={title} actions={actions} />
      <View style={styles.body}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: covered }}>
          <View style={[styles.footer, { paddingBottom: covered + space.md }]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  title: { flex: 1, paddingHorizontal: space.sm, paddingVertical: space.lg },
  body: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: palette.ground,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));

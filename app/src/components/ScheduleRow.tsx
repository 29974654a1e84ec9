import { DISCIPLINE_NAMES, payText, type Card } from '@releve/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/stores/language';
import { corners, space, themedStyles, TOUCH_TARGET, usePalette, type Ink } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  item: Pick<Card, 'discipline' | 'title' | 'venueName' | 'payCents'>;
  when: string;
  /** After the venue's name. */
  distance?: string;
  note?: { text: string; ink: Ink };
  /** Makes the row a checkbox, which is disabled without `onPress`. */
  ticked?: boolean;
  onPress?: () => void;
  /** Makes the pay a button of its own. */
  action?: { icon: IconName; label: string; onPress: () => void };
}

function Lead({ ticked, onPress, children }: Pick<Props, 'ticked' | 'onPress'> & { children: ReactNode }) {
  const { lead } = useStyles();
  const checkbox = ticked !== undefined && ({ role: 'checkbox', 'aria-checked': ticked } as const);
  return onPress ? (
    <Touchable {...checkbox} onPress={onPress} style={lead}>
      {children}
    </Touchable>
  ) : (
    <View accessible {...(checkbox && { ...checkbox, 'aria-disabled': true })} style={lead}>
      {children}
    </View>
  );
}

/** A class in a `RowGroup`: denser than a card, for lists in which the time matters most. */
export function ScheduleRow({ item, when, distance, note, ticked, onPress, action }: Props) {
  const styles = useStyles();
  const locale = useLocale();
  const colour = usePalette().disciplines[item.discipline];
  // The action lies over the row's corner, so that the lines beneath it have the whole width.
  const [actionWidth, setActionWidth] = useState(TOUCH_TARGET);
  const isDisabled = ticked !== undefined && !onPress;
  const ink = isDisabled ? 'muted' : 'text';
  const pay = (
    <Text variant="subheading" ink={action ? 'accent' : ink}>
      {payText(item.payCents, locale)}
    </Text>
  );
  return (
    <View>
      <Lead ticked={ticked} onPress={onPress}>
        {ticked !== undefined && (
          <View style={[styles.box, ticked && styles.tickedBox, isDisabled && styles.disabledBox]}>
            {ticked && <Icon name="check" size={16} ink="onFill" weight="bold" />}
          </View>
        )}
        <View style={[styles.edge, { backgroundColor: colour }]} />
        <View style={styles.words}>
          <View style={[styles.heading, action && { paddingRight: actionWidth }]}>
            <View style={styles.words}>
              <Text variant="subheading" ink={ink}>
                {when}
              </Text>
              <Text variant="small" ink={ink}>
                {[DISCIPLINE_NAMES[locale][item.discipline], item.title].filter(Boolean).join(' · ')}
              </Text>
            </View>
            {!action && pay}
          </View>
          <Text variant="small" ink="muted">
            {[item.venueName, distance].filter(Boolean).join(' · ')}
          </Text>
          {note && (
            <Text variant="small" ink={note.ink}>
              {note.text}
            </Text>
          )}
        </View>
      </Lead>
      {action && (
        <View style={styles.corner} onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}>
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            {pay}
            <Icon name={action.icon} size={14} ink="accent" weight="bold" />
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  lead: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: space.md },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  tickedBox: { borderColor: palette.accentFill, backgroundColor: palette.accentFill },
  disabledBox: { borderWidth: 0, backgroundColor: palette.tints.neutral },
  edge: { alignSelf: 'stretch', width: space.xs, marginVertical: 2, borderRadius: corners.round },
  words: { flex: 1 },
  heading: { flexDirection: 'row', gap: space.sm },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
  action: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: corners.control,
    backgroundColor: palette.tints.accent,
  },
}));

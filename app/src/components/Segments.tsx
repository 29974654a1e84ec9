import { View } from 'react-native';
import { corners, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  options: readonly { value: Value; label: string }[];
}

/** Segments take the width of their words, where Paper's equal ones would cut four French labels. */
export function Segments<Value extends string>({ label, value, onChange, options }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text variant="label" ink={isChosen ? 'onFill' : 'neutral'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corners.control,
    backgroundColor: palette.tints.neutral,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corners.control,
  },
  chosen: { backgroundColor: palette.accentFill },
}));

import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from './AppText';

interface SegmentedTabsProps<Value extends string> {
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedTabs<Value extends string>({
  labels,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {(Object.keys(labels) as Value[]).map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={styles.tab}
        >
          <View style={[styles.segment, option === value && styles.selected]}>
            <AppText
              variant="label"
              color={option === value ? 'onDark' : 'heading'}
              maxFontSizeMultiplier={1.15}
              numberOfLines={1}
            >
              {labels[option]}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingVertical: 3,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: 11,
  },
  selected: { backgroundColor: colors.heading },
});

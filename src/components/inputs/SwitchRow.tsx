import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { ListRow } from '../cards/ListRow';

interface SwitchRowProps
  extends Pick<
    ComponentProps<typeof ListRow>,
    'icon' | 'surface' | 'title' | 'subtitle'
  > {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        accessory={
          <View style={[styles.track, value && styles.activeTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.heading },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});

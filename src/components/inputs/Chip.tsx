import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { AppText } from '../common/AppText';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Shown before the label. */
  graphic?: ReactNode;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
}

export function Chip({
  label,
  graphic,
  isSelected,
  style,
  ...touchableProps
}: ChipProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {graphic}
      <AppText variant="label" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipRow(
  viewProps: PropsWithChildren<Omit<ViewProps, 'style'>>,
) {
  return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.gap,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.heading,
    backgroundColor: colors.primarySurface,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One row's part of a card, so that a virtualised list can draw the card row by row. */
export function RowSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<RowPosition>) {
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card whose children are rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowSegment
          key={isValidElement(row) ? row.key : index}
          {...getRowPosition(index, rows.length)}
        >
          {row}
        </RowSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: spacing.gap,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
});

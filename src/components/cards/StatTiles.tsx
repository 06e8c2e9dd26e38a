import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';

export interface Statistic {
  label: string;
  value: string;
}

interface StatTilesProps {
  statistics: Statistic[];
  /** Sets the values in a smaller size, for words. */
  hasTextValues?: boolean;
}

export function StatTiles({ statistics, hasTextValues }: StatTilesProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, isLargeText && styles.wideTile]}
        >
          <AppText variant={hasTextValues ? 'heading' : 'figure'} isCentered>
            {value}
          </AppText>
          <AppText variant="caption" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.tile,
  },
  wideTile: { flexBasis: '45%' },
});

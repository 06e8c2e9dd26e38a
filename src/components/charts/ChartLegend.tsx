import { StyleSheet, View } from 'react-native';
import type { LegendItem } from '../../drawing/timeAxis';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';

export function ChartLegend({ items }: { items: LegendItem[] }) {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.screen },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});

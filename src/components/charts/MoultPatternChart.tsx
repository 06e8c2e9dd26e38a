import { StyleSheet, View } from 'react-native';
import { describeMoultBand, type MoultBand } from '../../domain/moult';
import { buildMoultChart, MOULT_ROW_HEIGHT } from '../../drawing/moultChart';
import { useCardContentWidth } from '../cards/Card';
import { AppText } from '../common/AppText';
import { ChartSvg } from './ChartSvg';

const YEAR_COLUMN_WIDTH = 44;

export function MoultPatternChart({ bands }: { bands: MoultBand[] }) {
  const chart = buildMoultChart(
    bands,
    useCardContentWidth() - YEAR_COLUMN_WIDTH,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Moults: ${bands.map(describeMoultBand).join('; ')}`}
      style={styles.row}
    >
      <View style={styles.years}>
        {chart.years.map(year => (
          <View key={year} style={styles.year}>
            <AppText variant="tag" isCompact>
              {year}
            </AppText>
          </View>
        ))}
      </View>
      <ChartSvg {...chart} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  years: { width: YEAR_COLUMN_WIDTH },
  year: { justifyContent: 'center', height: MOULT_ROW_HEIGHT },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { HenPortrait } from '../../components/common/HenPortrait';
import { SelectMenu } from '../../components/inputs/SelectMenu';
import { formatMonthName } from '../../domain/dates';
import type { Lookback } from '../../domain/lookback';
import { formatCount } from '../../domain/numbers';
import type { HenProfile } from '../../domain/records';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

/** The window width, in units of the font scale, that the portrait, total and picker need side by side. */
const MIN_SINGLE_ROW_WIDTH = 375;

interface YearBannerProps {
  hen: HenProfile;
  lookback: Lookback;
  years: number[];
  onSelectYear(year: number): void;
}

export function YearBanner({
  hen,
  lookback: { year, eggs },
  years,
  onSelectYear,
}: YearBannerProps) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  return (
    <View style={styles.banner}>
      <HenPortrait hen={hen} size={isStacked ? 92 : 72} />
      <View style={isStacked ? styles.column : styles.row}>
        <View accessible style={!isStacked && styles.total}>
          <AppText variant="display" color="onDark">
            {eggs.total > 0 ? formatCount(eggs.total, 'egg') : 'No eggs'}
          </AppText>
          <AppText variant="caption" color="onDarkSecondary">
            {eggs.bestMonth
              ? `Her best month: ${formatMonthName(eggs.bestMonth.month)}`
              : `recorded in ${year}`}
          </AppText>
        </View>
        <SelectMenu
          label={`Year: ${year}`}
          options={years.map(String)}
          value={String(year)}
          onChange={option => onSelectYear(Number(option))}
          style={styles.picker}
        >
          <AppText variant="label" isCompact>
            {year}
          </AppText>
          <ChevronDown size={16} color={colors.heading} />
        </SelectMenu>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.heading,
  },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  column: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  total: { flex: 1 },
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.gap,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});

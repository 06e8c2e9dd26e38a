import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../components/common/AppText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Flock, FlockHen } from '../../domain/flock';
import { colors, radii, spacing } from '../../theme';

const RING_SIZE = 68;
const MAX_BAR_HEIGHT = 40;
const MIN_BAR_HEIGHT = 6;

function describeLayingHens(hens: FlockHen[], layingHenCount: number): string {
  if (layingHenCount === 0) {
    return 'None collected yet';
  }
  if (hens.length === 1) {
    return `${hens[0].name} has laid`;
  }
  return `${layingHenCount} of ${hens.length} hens ${
    layingHenCount === 1 ? 'has' : 'have'
  } laid`;
}

export function EggsTodayCard({
  flock: { activeHens, dailyEggCounts },
}: {
  flock: Flock;
}) {
  const isMotionReduced = useReducedMotion();
  const isNarrow = useIsNarrowScreen();
  const todayCount = dailyEggCounts[dailyEggCounts.length - 1];
  const layingHenCount = activeHens.filter(hen => hen.todayEggCount > 0).length;
  const description = describeLayingHens(activeHens, layingHenCount);
  const highestCount = Math.max(activeHens.length, ...dailyEggCounts);
  return (
    <View
      accessible
      role="group"
      aria-label={`Eggs today: ${todayCount}`}
      accessibilityHint={`${description}. The last seven days: ${dailyEggCounts.join(
        ', ',
      )}`}
      style={styles.card}
    >
      <View aria-hidden style={styles.ring}>
        <Circle
          size={RING_SIZE}
          thickness={7}
          borderWidth={0}
          progress={layingHenCount / activeHens.length}
          animated={!isMotionReduced}
          color={colors.primary}
          unfilledColor={colors.onDarkTrack}
          fill="none"
          style={StyleSheet.absoluteFill}
        />
        <AppText variant="figure" color="onDark" isCompact style={styles.count}>
          {todayCount}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" color="onDark" isCompact>
          Eggs today
        </AppText>
        <AppText
          variant="caption"
          color="onDarkSecondary"
          isCompact
          numberOfLines={2}
        >
          {description}
        </AppText>
      </View>
      <View style={styles.week}>
        {dailyEggCounts.map((count, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              isNarrow && styles.narrowBar,
              index === dailyEggCounts.length - 1 && styles.todayBar,
              {
                height:
                  MIN_BAR_HEIGHT +
                  (count / highestCount) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.heading,
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
  },
  count: { fontSize: 25, lineHeight: 32 },
  texts: { flex: 1 },
  week: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    height: MAX_BAR_HEIGHT,
  },
  bar: { width: 8, borderRadius: 4, backgroundColor: colors.onDarkTrack },
  narrowBar: { width: 5 },
  todayBar: { backgroundColor: colors.primary },
});

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { sumValues } from '../../domain/numbers';
import { colors, radii, spacing } from '../../theme';

/** Most reads finish sooner, and blocks shown for one frame would flicker. */
const DELAY_MS = 200;

interface ShimmerProps {
  /** One block is drawn for each height. */
  heights?: number[];
}

function PulsingBlocks({ heights }: Required<ShimmerProps>) {
  const opacity = useSharedValue(0.4);
  const animatedStyle = useAnimatedStyle(
    () => ({ opacity: opacity.value }),
    [opacity],
  );
  useEffect(() => {
    opacity.value = withRepeat(withTiming(1, { duration: 900 }), -1, true);
  }, [opacity]);
  return (
    <Animated.View style={[styles.column, animatedStyle]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

export function Shimmer({ heights = [92, 180, 180] }: ShimmerProps) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={{ minHeight: sumValues(heights) }}
    >
      {isVisible && <PulsingBlocks heights={heights} />}
    </View>
  );
}

/** The loading state of a whole screen. */
export function ScreenShimmer() {
  return (
    <View style={styles.screen}>
      <Shimmer />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.gap },
  block: { borderRadius: radii.card, backgroundColor: colors.tile },
  screen: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../../theme';

interface ShimmerProps {
  /** One block is drawn for each height. */
  heights?: number[];
}

export function Shimmer({ heights = [92, 180, 180] }: ShimmerProps) {
  const opacity = useSharedValue(0.4);
  const animatedStyle = useAnimatedStyle(
    () => ({ opacity: opacity.value }),
    [opacity],
  );
  useEffect(() => {
    opacity.value = withRepeat(withTiming(1, { duration: 900 }), -1, true);
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.column, animatedStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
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

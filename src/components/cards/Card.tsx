import type { PropsWithChildren, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from '../common/AppText';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, accessory, style, children }: CardProps) {
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View
          style={[
            styles.titleRow,
            accessory !== undefined && styles.accessoryRow,
          ]}
        >
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

/** The inner width of a card that spans the screen. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 4 * spacing.screen;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.screen,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Offsets the padding inside a 44-point control.
  accessoryRow: { marginTop: -10, marginBottom: -6, marginRight: -spacing.gap },
  title: { flex: 1 },
});

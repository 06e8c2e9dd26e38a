import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography } from '../../theme';

export type ColorName = keyof typeof colors;
type Variant = keyof typeof typography;

/** The font scale at which text inside fixed-size controls stops growing. */
const COMPACT_FONT_SCALE = 1.3;

interface AppTextProps extends TextProps {
  variant?: Variant;
  color?: ColorName;
  isCentered?: boolean;
  /** Limits font scaling to `COMPACT_FONT_SCALE`. */
  isCompact?: boolean;
}

const DEFAULT_COLORS: Partial<Record<Variant, ColorName>> = {
  body: 'text',
  caption: 'textSecondary',
};

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'heading',
  isCentered,
  isCompact,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={
        isCompact || variant === 'display' ? COMPACT_FONT_SCALE : 2
      }
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

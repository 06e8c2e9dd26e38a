import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText, type ColorName } from '../common/AppText';
import type { IconComponent } from '../common/icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: {
    text: 'heading',
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  secondary: {
    text: 'heading',
    backgroundColor: colors.card,
    borderColor: colors.primary,
  },
  quiet: {
    text: 'heading',
    backgroundColor: 'transparent',
    borderColor: 'transparent',
  },
  destructive: {
    text: 'onDark',
    backgroundColor: colors.destructive,
    borderColor: colors.destructive,
  },
  quietDestructive: {
    text: 'destructive',
    backgroundColor: 'transparent',
    borderColor: 'transparent',
  },
} satisfies Record<
  string,
  { text: ColorName; backgroundColor: string; borderColor: string }
>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isSmall?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isSmall,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { text, ...surface } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        surface,
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {Icon && !isBusy && (
        <Icon size={isSmall ? 18 : 20} color={colors[text]} />
      )}
      <AppText
        variant={isSmall ? 'label' : 'heading'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.screen,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: radii.button,
  },
  small: { gap: 6, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.gap },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});

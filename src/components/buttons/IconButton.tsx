import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii } from '../../theme';
import type { IconComponent } from '../common/icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  variant?: 'plain' | 'outline' | 'primary';
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  disabled,
  onPress,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outline' && styles.outline,
        variant === 'primary' && styles.primary,
      ]}
    >
      <Icon
        size={variant === 'plain' ? 24 : 22}
        color={disabled ? colors.border : colors.heading}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
  },
  outline: {
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  primary: { backgroundColor: colors.primary },
});

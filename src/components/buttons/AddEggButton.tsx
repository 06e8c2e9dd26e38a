import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Routes } from '../../constants/routes';
import type { Hen } from '../../domain/records';
import { useAddEgg } from '../../hooks/useAddEgg';
import { colors, radii, spacing } from '../../theme';
import { Touchable } from './Touchable';

const ACCESSIBILITY_ACTIONS = [
  { name: 'longpress', label: 'Open the egg form' },
];

interface AddEggButtonProps extends PropsWithChildren {
  hen: Hen;
  label: string;
  style: StyleProp<ViewStyle>;
}

/** Egg +1. A tap adds one egg today; a long press opens the form. */
export function AddEggButton({
  hen,
  label,
  style,
  children,
}: AddEggButtonProps) {
  const navigation = useNavigation();
  const addEgg = useAddEgg(hen);
  const openForm = useCallback(
    () => navigation.navigate(Routes.EggForm, { hen }),
    [navigation, hen],
  );
  const longPress = useMemo(
    () => Gesture.LongPress().runOnJS(true).onStart(openForm),
    [openForm],
  );
  return (
    <GestureDetector gesture={longPress}>
      <View collapsable={false} style={style}>
        <Touchable
          aria-label={label}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={openForm}
          // A long press has already opened the form when the finger lifts.
          onPress={() => navigation.isFocused() && addEgg()}
          style={styles.button}
        >
          {children}
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.primary,
  },
});

import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../common/AppText';
import { EggShape } from '../illustrations/EggShape';
import { hideToast, showWriteError, type ToastContent } from './toast';

/** Clears the tab bar and the quick-add bar. */
const BAR_CLEARANCE = 72;

const ICONS = { done: Check, egg: EggShape, info: Info };

function ToastBody({ message, icon = 'done', onUndo }: ToastContent) {
  const Icon = ICONS[icon];
  function undoWrite(): void {
    hideToast();
    onUndo?.().catch(showWriteError);
  }
  return (
    <View style={styles.toast}>
      <Icon size={20} color={colors.primary} />
      <AppText color="onDark" isCompact style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable onPress={undoWrite} style={styles.undo}>
          <AppText variant="strong" color="primary" isCompact>
            Undo
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

// A hidden toast stays mounted off screen, where a screen reader could still reach its Undo.
const RENDERERS: ToastConfig = {
  journal: ({ isVisible, props }) => isVisible && <ToastBody {...props} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={RENDERERS}
      type="journal"
      position="bottom"
      bottomOffset={Math.max(bottom, spacing.gap) + BAR_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    minHeight: 50,
    marginHorizontal: spacing.screen,
    paddingHorizontal: 14,
    borderRadius: radii.button,
    backgroundColor: colors.heading,
    boxShadow: shadows.toast,
  },
  message: { flex: 1, paddingVertical: 10 },
  undo: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: 56,
    minHeight: MIN_TOUCH_SIZE,
  },
});

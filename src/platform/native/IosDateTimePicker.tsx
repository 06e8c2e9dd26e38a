import NativePicker from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
} from '../../theme';
import type { DateTimePickerProps } from '../dateTimePicker';

interface ToolbarButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

function ToolbarButton({ label, isPrimary, onPress }: ToolbarButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isPrimary && styles.primaryButton,
        pressed && styles.pressedButton,
      ]}
    >
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

/** Inside an open sheet, render it among the sheet's children: iOS presents a modal from its nearest ancestor modal. */
export function IosDateTimePicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const insets = useSafeAreaInsets();
  const [selectedValue, setSelectedValue] = useState(value);
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>(
    'open',
  );

  // With the keyboard open, an ancestor ScrollView would consume the first tap.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const cancelSelection = () => setStatus('cancelled');

  // Runs after the closing animation: iOS cannot present or dismiss another modal during it.
  const reportResult = () =>
    status === 'confirmed' ? onConfirm(selectedValue) : onDismiss();

  return (
    <Modal
      transparent
      animationType="fade"
      visible={status === 'open'}
      onRequestClose={cancelSelection}
      onDismiss={reportResult}
    >
      <Pressable
        accessible={false}
        style={styles.scrim}
        onPress={cancelSelection}
      />
      <View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}
        onAccessibilityEscape={cancelSelection}
      >
        <View style={styles.toolbar}>
          <ToolbarButton label="Cancel" onPress={cancelSelection} />
          <ToolbarButton
            label="Done"
            isPrimary
            onPress={() => setStatus('confirmed')}
          />
        </View>
        <NativePicker
          style={styles.picker}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedValue}
          maximumDate={maximumDate}
          themeVariant="light"
          accentColor={colors.heading}
          onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.scrim,
    opacity: 0.4,
  },
  panel: {
    marginTop: 'auto',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.screen,
  },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    borderRadius: radii.button,
    backgroundColor: colors.tile,
  },
  primaryButton: { backgroundColor: colors.primary },
  pressedButton: { opacity: 0.7 },
  buttonLabel: { ...typography.strong, color: colors.heading },
  picker: { alignSelf: 'center' },
});

import { format, parse } from 'date-fns';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/buttons/Button';
import { Card } from '../../src/components/cards/Card';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker';
import { colors, spacing } from '../../src/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <Card title={`Choose a ${mode}`}>
          <input
            className="picker-input"
            aria-label={`Picker ${mode}`}
            type={mode}
            value={text}
            max={maximumDate && format(maximumDate, PATTERNS[mode])}
            onChange={event => setText(event.target.value)}
          />
          <Button
            label="OK"
            disabled={text === ''}
            onPress={() => onConfirm(parse(text, PATTERNS[mode], value))}
          />
          <Button label="Cancel" variant="quiet" onPress={onDismiss} />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrimOverlay,
  },
});

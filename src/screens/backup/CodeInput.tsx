import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { CODE_LENGTH, parseCodeInput } from '../../domain/signInCode';
import { colors, radii, spacing } from '../../theme';

interface CodeInputProps {
  label: string;
  code: string;
  onChange(code: string): void;
  onSubmit(): void;
}

/** One text input lies over the digit cells, so that paste, autofill and screen readers treat the code as one field. */
export function CodeInput({ label, code, onChange, onSubmit }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, index === activeIndex && styles.activeCell]}
          >
            <AppText variant="figure" isCompact>
              {code.charAt(index)}
            </AppText>
          </View>
        ))}
      </View>
      {/* No `maxLength`: it would cut a pasted code that contains spaces. */}
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={text => onChange(parseCodeInput(text, code))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 56,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  activeCell: { borderColor: colors.heading },
  // iOS sends no touches to a view whose opacity is 0.01 or less. The small font keeps a tap's caret at the end.
  input: { opacity: 0.02, fontSize: 1, color: colors.card },
});

import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Field } from '../../components/inputs/Field';
import { TextBox } from '../../components/inputs/TextBox';
import { useToday } from '../../context/TodayContext';
import { useWeightUnit } from '../../context/WeightUnitContext';
import { formatDaysAgo } from '../../domain/dates';
import type { ObservationFormValues } from '../../domain/observationForm';
import { formatWeight } from '../../domain/weight';
import { useLatestWeight } from '../../hooks/useObservations';
import type { FormControl } from '../../hooks/useJournalForm';
import { spacing } from '../../theme';

const BOXES_BY_UNIT = {
  g: [{ name: 'grams', label: 'Weight in grams', symbol: 'g' }],
  lb: [
    { name: 'pounds', label: 'Pounds', symbol: 'lb' },
    { name: 'ounces', label: 'Ounces', symbol: 'oz' },
  ],
} as const;

interface WeightFieldProps {
  control: FormControl<ObservationFormValues>;
  henId: string;
  showsLatestWeight: boolean;
}

export function WeightField({
  control,
  henId,
  showsLatestWeight,
}: WeightFieldProps) {
  const { field, fieldState } = useController({ control, name: 'weight' });
  const unit = useWeightUnit();
  const today = useToday();
  const latest = useLatestWeight(henId).data;
  const hint =
    showsLatestWeight && latest
      ? `Last time: ${formatWeight(latest.value, unit)}, ${formatDaysAgo(
          latest.date,
          today,
        )}`
      : undefined;
  return (
    <Field label="Weight" hint={hint} error={fieldState.error?.message}>
      <View style={styles.row}>
        {BOXES_BY_UNIT[unit].map(({ name, label, symbol }, index) => (
          <View key={name} style={styles.box}>
            <TextBox
              ref={index === 0 ? field.ref : undefined}
              aria-label={label}
              inputMode="decimal"
              value={field.value[name]}
              onChangeText={text =>
                field.onChange({ ...field.value, [name]: text })
              }
              suffix={
                <AppText variant="label" style={styles.symbol}>
                  {symbol}
                </AppText>
              }
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1 },
  symbol: { paddingRight: 14 },
});

import { useController, type FieldValues } from 'react-hook-form';
import { useToday } from '../../context/TodayContext';
import { formatDayAndMonth, shiftDate } from '../../domain/dates';
import { Chip, ChipRow } from './Chip';
import { DateChip } from './DateChip';
import { Field } from './Field';
import type { FormFieldProps } from './formField';

/** Today, Yesterday or another day. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const today = useToday();
  const yesterday = shiftDate(today, -1);
  const isAnotherDay = field.value !== today && field.value !== yesterday;
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChipRow role="radiogroup" aria-label={fieldProps.label}>
        <Chip
          label="Today"
          isSelected={field.value === today}
          onPress={() => field.onChange(today)}
        />
        <Chip
          label="Yesterday"
          isSelected={field.value === yesterday}
          onPress={() => field.onChange(yesterday)}
        />
        <DateChip
          label={
            isAnotherDay ? formatDayAndMonth(field.value, today) : 'Another day'
          }
          date={field.value}
          isSelected={isAnotherDay}
          onChange={field.onChange}
        />
      </ChipRow>
    </Field>
  );
}

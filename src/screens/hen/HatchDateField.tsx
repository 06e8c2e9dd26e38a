import { useController } from 'react-hook-form';
import { Chip, ChipRow } from '../../components/inputs/Chip';
import { DateChip } from '../../components/inputs/DateChip';
import { Field } from '../../components/inputs/Field';
import { formatFullDate } from '../../domain/dates';
import type { HenInput } from '../../domain/hen';
import type { FormControl } from '../../hooks/useJournalForm';

export function HatchDateField({
  control,
}: {
  control: FormControl<HenInput>;
}) {
  const { field, fieldState } = useController({ control, name: 'hatchDate' });
  const hatchDate = field.value;
  return (
    <Field
      label="Hatch date"
      hint="A good guess will do."
      error={fieldState.error?.message}
    >
      <ChipRow role="radiogroup" aria-label="Hatch date">
        <Chip
          label="Not known"
          isSelected={hatchDate === null}
          onPress={() => field.onChange(null)}
        />
        <DateChip
          label={
            hatchDate === null ? 'Choose a day' : formatFullDate(hatchDate)
          }
          date={hatchDate}
          isSelected={hatchDate !== null}
          onChange={field.onChange}
        />
      </ChipRow>
    </Field>
  );
}

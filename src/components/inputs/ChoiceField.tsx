import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip, ChipRow } from './Chip';
import { Field } from './Field';
import type { FormFieldProps } from './formField';

interface ChoiceFieldProps<Values extends FieldValues, Option extends string>
  extends FormFieldProps<Values> {
  labels: Record<Option, string>;
  /** A tap on the selected option clears the field to null. */
  isOptional?: boolean;
  renderGraphic?(option: Option): ReactNode;
}

export function ChoiceField<Values extends FieldValues, Option extends string>({
  control,
  name,
  labels,
  isOptional,
  renderGraphic,
  ...fieldProps
}: ChoiceFieldProps<Values, Option>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChipRow role="radiogroup" aria-label={fieldProps.label}>
        {(Object.keys(labels) as Option[]).map(option => (
          <Chip
            key={option}
            label={labels[option]}
            graphic={renderGraphic?.(option)}
            isSelected={field.value === option}
            onPress={() =>
              field.onChange(
                isOptional && field.value === option ? null : option,
              )
            }
          />
        ))}
      </ChipRow>
    </Field>
  );
}

import type { PropsWithChildren } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field } from './Field';
import type { FormFieldProps } from './formField';
import { TextBox, type TextBoxProps } from './TextBox';

type TextFieldProps<Values extends FieldValues> = PropsWithChildren<
  FormFieldProps<Values> & TextBoxProps
>;

/** `children` are shown under the text box. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  accessory,
  hint,
  children,
  ...boxProps
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      label={label}
      accessory={accessory}
      hint={hint}
      error={fieldState.error?.message}
    >
      <TextBox
        ref={field.ref}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        {...boxProps}
      />
      {children}
    </Field>
  );
}

import type { FieldValues, Path } from 'react-hook-form';
import type { FormControl } from '../../hooks/useJournalForm';
import type { FieldProps } from './Field';

/** The props of a field that reads its value and error from a form. */
export interface FormFieldProps<Values extends FieldValues>
  extends Omit<FieldProps, 'error'> {
  control: FormControl<Values>;
  name: Path<Values>;
}

import { useRef } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type FieldErrors,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType, ZodTypeDef } from 'zod/v3';
import { describeWriteError, RuleError } from '../domain/ruleError';

interface JournalFormOptions<Values extends FieldValues, Output> {
  schema: ZodType<Output, ZodTypeDef, Values>;
  defaultValues: Values;
  /** Resolves to the record's id. A rejection is shown in the form, which keeps its contents. */
  save(values: Output): Promise<string>;
}

/** The part of a form that its frame needs. */
export interface FormSubmission {
  isDirty: boolean;
  isSaving: boolean;
  /** Shown beside the save button. */
  message: string | undefined;
  /** Resolves to the record's id, or null if this call did not save. A form saves at most once. */
  submit(): Promise<string | null>;
}

/** The `control` of any form whose fields hold `Values`. */
export type FormControl<Values extends FieldValues> = Control<
  Values,
  unknown,
  FieldValues
>;

/** Shows each field's first issue. `@hookform/resolvers` would make Metro bundle react-hook-form twice. */
function createResolver<Values extends FieldValues>(
  schema: ZodType<FieldValues, ZodTypeDef, Values>,
): Resolver<Values, unknown, FieldValues> {
  return values => {
    const result = schema.safeParse(values);
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errors = result.error.issues
      .reverse()
      .map(({ path, code, message }) => [path[0], { type: code, message }]);
    return {
      values: {},
      errors: Object.fromEntries(errors) as FieldErrors<Values>,
    };
  };
}

export function useJournalForm<
  Values extends FieldValues,
  Output extends FieldValues,
>({
  schema,
  defaultValues,
  save,
}: JournalFormOptions<Values, Output>): UseFormReturn<
  Values,
  unknown,
  FieldValues
> &
  FormSubmission {
  const form = useForm<Values, unknown, FieldValues>({
    resolver: createResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  // A ref, because a second tap can arrive before `isSubmitting` has rendered.
  const isLocked = useRef(false);

  async function submit(): Promise<string | null> {
    if (isLocked.current) {
      return null;
    }
    isLocked.current = true;
    let savedId: string | null = null;
    await form.handleSubmit(async values => {
      try {
        savedId = await save(values as Output);
      } catch (error) {
        const field = error instanceof RuleError ? error.field : undefined;
        form.setError((field ?? 'root') as Path<Values>, {
          message: describeWriteError(error),
        });
      }
    })();
    isLocked.current = savedId !== null;
    return savedId;
  }

  const hasFieldError = Object.keys(errors).length > 0;
  return {
    ...form,
    submit,
    isDirty,
    isSaving: isSubmitting,
    message:
      errors.root?.message ??
      (hasFieldError ? 'Not saved yet. See the note above.' : undefined),
  };
}

import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';
import { toLocalDate } from './dates';
import { observationSchema, type ObservationInput } from './observation';
import type { WeightUnit } from './weight';
import { parseWeight, toWeightText } from './weightInput';

const fieldsSchema = observationSchema
  .omit({ at: true, weightG: true })
  .extend({
    /** Local time as `HH:mm`. */
    time: z.string(),
    weight: z.object({
      grams: z.string(),
      pounds: z.string(),
      ounces: z.string(),
    }),
  });

export type ObservationFormValues = z.input<typeof fieldsSchema>;

export function createBlankObservation(now: Date): ObservationInput {
  return {
    date: toLocalDate(now),
    at: now.toISOString(),
    combColour: null,
    combNote: null,
    weightG: null,
    moultStage: null,
    cropState: null,
    note: null,
  };
}

export function toTimeText(instant: Date): string {
  return lightFormat(instant, 'HH:mm');
}

export function toObservationFormValues({
  at,
  weightG,
  ...fields
}: ObservationInput): ObservationFormValues {
  return {
    ...fields,
    time: toTimeText(parseISO(at)),
    weight: toWeightText(weightG),
  };
}

/** Converts form values to an observation. The instant and weight of `initial` are kept unless their fields change. */
export function createObservationFormSchema(
  initial: ObservationInput,
  unit: WeightUnit,
) {
  const initialValues = toObservationFormValues(initial);
  return fieldsSchema.transform(
    ({ time, weight, ...fields }, context): ObservationInput => {
      const parsedWeight = parseWeight(weight, unit, initial.weightG);
      if ('message' in parsedWeight) {
        context.addIssue({
          code: 'custom',
          path: ['weight'],
          message: parsedWeight.message,
        });
        return z.NEVER;
      }
      const isSameMoment =
        fields.date === initialValues.date && time === initialValues.time;
      return {
        ...fields,
        ...parsedWeight,
        at: isSameMoment
          ? initial.at
          : parseISO(`${fields.date}T${time}`).toISOString(),
      };
    },
  );
}

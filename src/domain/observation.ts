import { z } from 'zod/v3';
import { COMB_COLOURS, CROP_STATES, MOULT_STAGES } from './records';
import { createTextSchema } from './text';
import { MAX_WEIGHT_G, MIN_WEIGHT_G } from './weight';

export const observationSchema = z.object({
  date: z.string().date(),
  at: z.string().datetime({ precision: 3 }),
  combColour: z.enum(COMB_COLOURS).nullable(),
  combNote: createTextSchema('The comb description'),
  weightG: z.number().int().min(MIN_WEIGHT_G).max(MAX_WEIGHT_G).nullable(),
  moultStage: z.enum(MOULT_STAGES).nullable(),
  cropState: z.enum(CROP_STATES).nullable(),
  note: createTextSchema('The note'),
});

export type ObservationInput = z.input<typeof observationSchema>;

export function hasFindings({
  combColour,
  combNote,
  weightG,
  moultStage,
  cropState,
  note,
}: ObservationInput): boolean {
  return [combColour, combNote, weightG, moultStage, cropState, note].some(
    value => value !== null,
  );
}

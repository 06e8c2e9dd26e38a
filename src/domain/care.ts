import { z } from 'zod/v3';
import { CARE_TYPES } from './records';
import { createTextSchema } from './text';

export const careSchema = z.object({
  type: z.enum(CARE_TYPES),
  date: z.string().date(),
  item: createTextSchema('What she had'),
  amount: createTextSchema('The amount'),
});

export type CareInput = z.input<typeof careSchema>;

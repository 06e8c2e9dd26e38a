import { z } from 'zod/v3';
import { HEALTH_STATUSES } from './records';
import { createTextSchema } from './text';

export const healthSchema = z
  .object({
    date: z.string().date(),
    symptomCode: z.string().nullable(),
    text: createTextSchema('The description').transform(text => text ?? ''),
    status: z.enum(HEALTH_STATUSES),
  })
  .refine(({ symptomCode, text }) => symptomCode !== null || text !== '', {
    path: ['text'],
    message: 'Choose a symptom, or describe what you saw.',
  });

export type HealthInput = z.input<typeof healthSchema>;

import { z } from 'zod/v3';
import { resolveBreed } from './breeds';
import { ARCHIVE_STATUSES, TEMPERAMENTS } from './records';
import { cleanText, createTextSchema } from './text';

const MAX_NAME_LENGTH = 40;
const MAX_BREED_LENGTH = 80;

export const henSchema = z.object({
  name: z
    .string()
    .transform(name => cleanText(name).replace(/\s+/g, ' '))
    .refine(name => name !== '', 'Give her a name.')
    .refine(
      name => Array.from(name).length <= MAX_NAME_LENGTH,
      `Her name can hold up to ${MAX_NAME_LENGTH} characters.`,
    ),
  breed: createTextSchema('The breed', MAX_BREED_LENGTH).transform(
    breed => breed && resolveBreed(breed),
  ),
  hatchDate: z.string().date().nullable(),
  temperament: z.enum(TEMPERAMENTS).nullable(),
  temperamentNote: createTextSchema('Her temperament'),
  note: createTextSchema('The note'),
});

export const archiveSchema = z.object({
  status: z.enum(ARCHIVE_STATUSES, { message: 'Choose what happened.' }),
  date: z.string().date(),
});

export type HenInput = z.input<typeof henSchema>;
export type ArchiveInput = z.input<typeof archiveSchema>;

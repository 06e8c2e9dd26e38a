import { z } from 'zod/v3';
import { formatNumber } from './numbers';

const MAX_TEXT_LENGTH = 2000;

/** Matches control characters other than tab and newline, and unpaired surrogates. The backup server refuses NUL and unpaired surrogates. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\ud800-\udfff]/gu;

export function cleanText(text: string | null): string {
  return (text ?? '').replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Builds the schema of a free-text field. Blank text parses to null. `label` starts the error message. */
export function createTextSchema(label: string, maxLength = MAX_TEXT_LENGTH) {
  return z
    .string()
    .nullable()
    .transform(text => cleanText(text) || null)
    .refine(
      text => text === null || text.length <= maxLength,
      text => ({
        message: `${label} can hold up to ${formatNumber(
          maxLength,
        )} characters, and this has ${formatNumber(text?.length ?? 0)}.`,
      }),
    );
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function normaliseEmail(text: string): string {
  return text.trim().toLowerCase();
}

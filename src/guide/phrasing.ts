import { countDaysBetween, type LocalDate } from '../domain/dates';
import { compactList, type Optional } from '../domain/lists';
import { capitalise } from '../domain/text';

const ROTATION_EPOCH = '1970-01-01';
const HASH_MODULUS = 1_000_003;

function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}

/**
 * Returns the same variant for the same `henId` and `date`, and the next variant on the next day.
 * At least one element of `variants` must be unconditional.
 */
export function pickVariant(
  henId: string,
  date: LocalDate,
  variants: Optional<string>[],
): string {
  const candidates = compactList(variants);
  const dayNumber = Math.abs(countDaysBetween(ROTATION_EPOCH, date));
  return candidates[(hashText(henId) + dayNumber) % candidates.length];
}

export function joinSentences(sentences: Optional<string>[]): string {
  return compactList(sentences).join(' ');
}

/** Builds one sentence from lower-case clauses. Returns null if there is no clause. */
export function joinClauses(clauses: Optional<string>[]): string | null {
  const text = compactList(clauses).join(', and ');
  return text === '' ? null : `${capitalise(text)}.`;
}

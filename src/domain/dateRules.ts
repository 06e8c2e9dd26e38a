import { formatFullDate, type LocalDate } from './dates';
import type { Hen } from './records';
import { RuleError } from './ruleError';

export function assertNotFuture(
  date: LocalDate,
  today: LocalDate,
  field = 'date',
): void {
  if (date > today) {
    throw new RuleError(
      'That day has not come yet. Choose today or an earlier day.',
      field,
    );
  }
}

/** Applies when a date is entered or changed, never to a stored date. */
export function assertEntryDate(
  hen: Hen,
  date: LocalDate,
  today: LocalDate,
): void {
  assertNotFuture(date, today);
  if (hen.hatchDate !== null && date < hen.hatchDate) {
    throw new RuleError(
      `${hen.name} hatched on ${formatFullDate(
        hen.hatchDate,
      )}. Choose that day or a later one.`,
      'date',
    );
  }
  if (hen.statusDate !== null && date > hen.statusDate) {
    throw new RuleError(
      `${hen.name} left the flock on ${formatFullDate(
        hen.statusDate,
      )}. Choose that day or an earlier one.`,
      'date',
    );
  }
}

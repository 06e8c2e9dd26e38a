import { z } from 'zod/v3';
import { countDaysBetween, type LocalDate } from './dates';
import { formatCount } from './numbers';
import { CHORE_KINDS, type ChoreKind, type CoopLog } from './records';
import { createTextSchema } from './text';

const MAX_INTERVAL_DAYS = 90;
const INTERVAL_MESSAGE = `Enter a whole number of days, from 1 to ${MAX_INTERVAL_DAYS}.`;

export const DEFAULT_INTERVAL_DAYS: Record<ChoreKind, number> = {
  runClean: 7,
  bedding: 14,
  predatorCheck: 1,
};

export const intervalDaysSchema = z
  .number({ message: INTERVAL_MESSAGE })
  .int(INTERVAL_MESSAGE)
  .min(1, INTERVAL_MESSAGE)
  .max(MAX_INTERVAL_DAYS, INTERVAL_MESSAGE);

export const intervalFormSchema = z.object({
  intervalDays: z
    .string()
    .transform(text =>
      Number(/^\s*(\d+)\s*(days?)?\s*$/i.exec(text.normalize('NFKC'))?.[1]),
    )
    .pipe(intervalDaysSchema),
});

export const coopLogSchema = z.object({
  kind: z.enum(CHORE_KINDS),
  date: z.string().date(),
  note: createTextSchema('The note'),
});

export type CoopLogInput = z.input<typeof coopLogSchema>;

export interface Chore {
  kind: ChoreKind;
  intervalDays: number;
  lastLog: CoopLog | null;
  /** Null if the chore has no log. */
  daysSince: number | null;
  isOverdue: boolean;
}

export function buildChore(
  kind: ChoreKind,
  intervalDays: number,
  lastLog: CoopLog | null,
  today: LocalDate,
): Chore {
  // After travel, a stored log can be dated after today.
  const daysSince =
    lastLog && Math.max(0, countDaysBetween(lastLog.date, today));
  return {
    kind,
    intervalDays,
    lastLog,
    daysSince,
    isOverdue: daysSince !== null && daysSince > intervalDays,
  };
}

export function formatInterval(intervalDays: number): string {
  return intervalDays === 1
    ? 'Every day'
    : `Every ${formatCount(intervalDays, 'day')}`;
}

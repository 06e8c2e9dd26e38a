import { z } from 'zod/v3';
import { formatDayPhrase, type LocalDate } from './dates';
import { formatCount, sumValues } from './numbers';
import { EGG_FLAGS, type EggFlag, type EggRecord } from './records';
import { createTextSchema } from './text';

export const DAILY_EGG_LIMIT = 3;

export const eggSchema = z.object({
  date: z.string().date(),
  count: z.number().int().min(1).max(DAILY_EGG_LIMIT),
  softShell: z.boolean(),
  doubleYolk: z.boolean(),
  abnormal: z.boolean(),
  note: createTextSchema('The note'),
});

export type EggInput = z.input<typeof eggSchema>;

export function createSingleEggInput(date: LocalDate): EggInput {
  return {
    date,
    count: 1,
    softShell: false,
    doubleYolk: false,
    abnormal: false,
    note: null,
  };
}

export function sumEggs(records: Array<Pick<EggRecord, 'count'>>): number {
  return sumValues(records.map(record => record.count));
}

export function listEggFlags(record: Pick<EggRecord, EggFlag>): EggFlag[] {
  return EGG_FLAGS.filter(flag => record[flag]);
}

/** Only a merge of two phones' records can put a day above the limit. */
export function findDayOverLimit(records: EggRecord[]): LocalDate | null {
  const isOverLimit = (date: LocalDate): boolean =>
    sumEggs(records.filter(record => record.date === date)) > DAILY_EGG_LIMIT;
  return records.map(record => record.date).find(isOverLimit) ?? null;
}

interface EggLimitCheck {
  henName: string;
  input: Pick<EggRecord, 'date' | 'count'>;
  /** The stored record, when `input` edits one. */
  stored?: Pick<EggRecord, 'date' | 'count'>;
  /** The hen's stored eggs on `input.date`, including those of `stored`. */
  dayTotal: number;
  today: LocalDate;
}

/**
 * Returns the message for an entry that exceeds the daily limit, or null if it fits.
 * An edit that adds no egg always fits, so that a day merged above the limit can be corrected.
 */
export function findEggLimitMessage({
  henName,
  input,
  stored,
  dayTotal,
  today,
}: EggLimitCheck): string | null {
  const ownCount = stored?.date === input.date ? stored.count : 0;
  const otherCount = dayTotal - ownCount;
  const remainingCount = DAILY_EGG_LIMIT - otherCount;
  if (input.count <= Math.max(remainingCount, ownCount)) {
    return null;
  }
  const eggs = formatCount(otherCount, ownCount > 0 ? 'other egg' : 'egg');
  const room =
    remainingCount > 0
      ? `There is room for ${remainingCount} more.`
      : 'There is no room for more.';
  return `${henName} already has ${eggs} ${formatDayPhrase(
    input.date,
    today,
  )}, and a day holds ${DAILY_EGG_LIMIT} at most. ${room}`;
}

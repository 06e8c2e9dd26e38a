import type { Database } from '../database/schema';
import { toLocalDate, type LocalDate } from '../domain/dates';
import type { AppPlatform } from '../platform/appPlatform';

export interface ServiceContext
  extends Pick<AppPlatform, 'clock' | 'photoFiles' | 'imageResizer'> {
  database: Database;
}

export interface WriteScope {
  transaction: Database;
  now: Date;
  today: LocalDate;
}

/** Runs `write` in a transaction. The clock is read once, at the time of the call. */
export function runWrite<Result>(
  { database, clock }: ServiceContext,
  write: (scope: WriteScope) => Promise<Result>,
): Promise<Result> {
  const now = clock.now();
  return database
    .transaction()
    .execute(transaction =>
      write({ transaction, now, today: toLocalDate(now) }),
    );
}

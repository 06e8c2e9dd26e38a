import { CHORE_LABELS } from '../constants/labels';
import {
  createRecordId,
  insertRecord,
  updateRecord,
} from '../database/recordStore';
import type { Database } from '../database/schema';
import {
  buildChore,
  coopLogSchema,
  DEFAULT_INTERVAL_DAYS,
  intervalDaysSchema,
  type Chore,
  type CoopLogInput,
} from '../domain/chores';
import { assertNotFuture } from '../domain/dateRules';
import { formatDayPhrase, toLocalDate, type LocalDate } from '../domain/dates';
import { CHORE_KINDS, type ChoreKind, type CoopLog } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import { runWrite, type ServiceContext } from './serviceContext';

const LOGS_PER_PAGE = 30;

export type CoopLogCursor = Pick<CoopLog, 'date' | 'id'>;

export interface CoopLogPage {
  logs: CoopLog[];
  nextCursor: CoopLogCursor | null;
}

function selectLogs(database: Database) {
  return database
    .selectFrom('coopLog')
    .selectAll()
    .orderBy('date', 'desc')
    .orderBy('id', 'desc');
}

async function hasLog(
  database: Database,
  kind: ChoreKind,
  date: LocalDate,
): Promise<boolean> {
  return (
    (
      await selectLogs(database)
        .where('kind', '=', kind)
        .where('date', '=', date)
        .execute()
    ).length > 0
  );
}

export async function listChores(
  { database }: ServiceContext,
  today: LocalDate,
): Promise<Chore[]> {
  const tasks = await database.selectFrom('coopTask').selectAll().execute();
  return Promise.all(
    CHORE_KINDS.map(async kind => {
      const intervalDays =
        tasks.find(task => task.kind === kind)?.intervalDays ??
        DEFAULT_INTERVAL_DAYS[kind];
      const lastLog = await selectLogs(database)
        .where('kind', '=', kind)
        .limit(1)
        .executeTakeFirst();
      return buildChore(kind, intervalDays, lastLog ?? null, today);
    }),
  );
}

/** Returns logs newest first. `cursor` is null for the first page. */
export async function getCoopLogPage(
  { database }: ServiceContext,
  cursor: CoopLogCursor | null,
): Promise<CoopLogPage> {
  let query = selectLogs(database).limit(LOGS_PER_PAGE);
  if (cursor) {
    query = query.where(eb =>
      eb(eb.refTuple('date', 'id'), '<', eb.tuple(cursor.date, cursor.id)),
    );
  }
  const logs = await query.execute();
  const lastLog: CoopLog | undefined = logs[LOGS_PER_PAGE - 1];
  return {
    logs,
    nextCursor: lastLog ? { date: lastLog.date, id: lastLog.id } : null,
  };
}

/** Resolves to the log's id. `id` is omitted for a new log. A chore takes one log a day. */
export function saveCoopLog(
  context: ServiceContext,
  { id, input }: { id?: string; input: CoopLogInput },
): Promise<string> {
  return runWrite(context, async ({ transaction, now, today }) => {
    const fields = coopLogSchema.parse(input);
    const stored =
      id === undefined
        ? undefined
        : await selectLogs(transaction)
            .where('id', '=', id)
            .executeTakeFirstOrThrow(
              () => new RuleError('This entry is no longer in your journal.'),
            );
    const isNewDate = fields.date !== stored?.date;
    if (isNewDate) {
      assertNotFuture(fields.date, today);
    }
    if (
      (isNewDate || fields.kind !== stored?.kind) &&
      (await hasLog(transaction, fields.kind, fields.date))
    ) {
      throw new RuleError(
        `${CHORE_LABELS[fields.kind]} is already written down ${formatDayPhrase(
          fields.date,
          today,
        )}.`,
        'date',
      );
    }
    const log = { ...fields, id: id ?? createRecordId() };
    await (stored ? updateRecord : insertRecord)(
      transaction,
      'coopLog',
      log,
      now,
    );
    return log.id;
  });
}

/** Resolves to the log's id. */
export function markChoreDone(
  context: ServiceContext,
  kind: ChoreKind,
): Promise<string> {
  return saveCoopLog(context, {
    input: { kind, date: toLocalDate(context.clock.now()), note: null },
  });
}

/** Resolves to the task's id. A task is stored only once edited, so that a fresh install overwrites no restored interval. */
export function setChoreInterval(
  context: ServiceContext,
  { kind, intervalDays }: Pick<Chore, 'kind' | 'intervalDays'>,
): Promise<string> {
  return runWrite(context, async ({ transaction, now }) => {
    const task = {
      id: kind,
      kind,
      intervalDays: intervalDaysSchema.parse(intervalDays),
    };
    const stored = await transaction
      .selectFrom('coopTask')
      .select('id')
      .where('id', '=', kind)
      .executeTakeFirst();
    await (stored ? updateRecord : insertRecord)(
      transaction,
      'coopTask',
      task,
      now,
    );
    return task.id;
  });
}

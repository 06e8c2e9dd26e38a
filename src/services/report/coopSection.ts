import { sql } from 'kysely';
import { CHORE_LABELS } from '../../constants/labels';
import type { Database } from '../../database/schema';
import {
  formatMonthName,
  formatShortDate,
  getYearRange,
  listMonths,
} from '../../domain/dates';
import { CHORE_KINDS, type CoopLog } from '../../domain/records';
import { html, type Html } from './html';
import type { ReportJob } from './reportContext';
import { renderNote, renderTable } from './table';

/** The years that have a coop log, oldest first. */
export async function listCoopYears(database: Database): Promise<number[]> {
  const rows = await database
    .selectFrom('coopLog')
    .select(sql<number>`CAST(substr(date, 1, 4) AS INTEGER)`.as('year'))
    .distinct()
    .orderBy('year')
    .execute();
  return rows.map(row => row.year);
}

/** One row for each month that has a log: its name, then the days on which each chore was done. */
function listMonthRows(logs: CoopLog[], year: number): string[][] {
  return listMonths(year).flatMap(month => {
    const monthLogs = logs.filter(log => log.date.startsWith(month));
    const dayLists = CHORE_KINDS.map(kind =>
      monthLogs
        .filter(log => log.kind === kind)
        .map(log => Number(log.date.slice(-2)))
        .join(', '),
    );
    return monthLogs.length > 0 ? [[formatMonthName(month), ...dayLists]] : [];
  });
}

export async function buildCoopSection(
  job: ReportJob,
  year: number,
): Promise<Html> {
  const subject = `The coop, ${year}`;
  await job.startStep(subject);
  const { start, end } = getYearRange(year);
  const logs = await job.database
    .selectFrom('coopLog')
    .selectAll()
    .where(eb => eb.between('date', start, end))
    .orderBy('date')
    .execute();
  return html`<section>
    <h2>The coop in ${year}</h2>
    ${renderTable({
      title: 'Dates each chore was done',
      subject,
      columnWidths: {
        Month: 13,
        [CHORE_LABELS.runClean]: 22,
        [CHORE_LABELS.bedding]: 20,
        [CHORE_LABELS.predatorCheck]: 45,
      },
      rows: listMonthRows(logs, year),
    })}
    ${renderTable({
      title: 'Notes',
      subject,
      columnWidths: { Date: 13, Chore: 22, Note: 65 },
      rows: logs
        .filter(log => log.note !== null)
        .map(({ date, kind, note }) => [
          formatShortDate(date),
          CHORE_LABELS[kind],
          renderNote(note),
        ]),
    })}
  </section>`;
}

import { sql, type RawBuilder } from 'kysely';
import {
  CARE_TYPE_LABELS,
  COMB_COLOUR_LABELS,
  CROP_STATE_LABELS,
  MOULT_STAGE_LABELS,
  VET_FLAG_LABEL,
} from '../../constants/labels';
import {
  formatDayAndMonth,
  formatShortDate,
  getYearRange,
  type LocalDate,
} from '../../domain/dates';
import { describeEntry } from '../../domain/entryText';
import { formatShortRange, type Lookback } from '../../domain/lookback';
import { formatNumber } from '../../domain/numbers';
import { hasFindings } from '../../domain/observation';
import { EGG_FLAGS, type HealthEntry, type Hen } from '../../domain/records';
import { formatWeight, type WeightUnit } from '../../domain/weight';
import { html, type HtmlValue } from './html';
import type { ReportJob } from './reportContext';
import { renderNote, renderTable } from './table';

type Row = HtmlValue[];

function buildHealthRow(record: HealthEntry, unit: WeightUnit): Row {
  const { date, text, vetFlag, resolvedAt } = record;
  const { title } = describeEntry({ type: 'healthEntry', record }, unit);
  return [
    formatShortDate(date),
    [
      html`<b>${title}</b>`,
      vetFlag && html` <span class="vet">${VET_FLAG_LABEL}</span>`,
      renderNote(text),
    ],
    resolvedAt ? `Resolved ${formatDayAndMonth(resolvedAt, date)}` : 'Open',
  ];
}

async function listObservationRows(
  { database, unit }: ReportJob,
  condition: RawBuilder<boolean>,
): Promise<Row[]> {
  const observations = await database
    .selectFrom('observation')
    .select(['date', 'weightG', 'combColour', 'moultStage', 'cropState'])
    .select(['at', 'combNote', 'note'])
    .where(condition)
    .orderBy('date')
    .orderBy('at')
    .execute();
  return observations.map(observation => {
    const { weightG, combColour, moultStage, cropState, combNote } =
      observation;
    return [
      formatShortDate(observation.date),
      weightG && formatWeight(weightG, unit),
      combColour && COMB_COLOUR_LABELS[combColour],
      moultStage && MOULT_STAGE_LABELS[moultStage],
      cropState && CROP_STATE_LABELS[cropState],
      hasFindings(observation)
        ? [combNote && `Comb: ${combNote}`, observation.note].map(renderNote)
        : 'Photo only',
    ];
  });
}

/** Only records with a flag or a note: the chart counts the rest. */
async function listEggRows(
  { database, unit }: ReportJob,
  condition: RawBuilder<boolean>,
): Promise<Row[]> {
  const records = await database
    .selectFrom('eggRecord')
    .selectAll()
    .where(condition)
    .where(eb =>
      eb.or([
        eb('note', 'is not', null),
        ...EGG_FLAGS.map(flag => eb.ref(flag)),
      ]),
    )
    .orderBy('date')
    .execute();
  return records.map(record => {
    const { title, tags } = describeEntry({ type: 'eggRecord', record }, unit);
    return [
      formatShortDate(record.date),
      [title, ...tags].join(' · '),
      renderNote(record.note),
    ];
  });
}

/** Entries that differ only in their date share a row. */
async function listCareRows(
  { database }: ReportJob,
  condition: RawBuilder<boolean>,
): Promise<Row[]> {
  const groups = await database
    .selectFrom('careEntry')
    .select(({ fn }) => [
      'type',
      'item',
      'amount',
      fn.countAll<number>().as('entryCount'),
      fn.min<LocalDate>('date').as('start'),
      fn.max<LocalDate>('date').as('end'),
    ])
    .where(condition)
    .groupBy(['type', 'item', 'amount'])
    .orderBy('type')
    .orderBy('start')
    .execute();
  return groups.map(group => [
    CARE_TYPE_LABELS[group.type],
    renderNote(group.item),
    renderNote(group.amount),
    formatNumber(group.entryCount),
    formatShortRange(group),
  ]);
}

/** The keeper's own entries for one hen and year. */
export async function buildEntryTables(
  job: ReportJob,
  hen: Hen,
  { year, healthEntries }: Lookback,
): Promise<HtmlValue> {
  const { start, end } = getYearRange(year);
  const condition = sql<boolean>`henId = ${hen.id} AND date BETWEEN ${start} AND ${end}`;
  const subject = `${hen.name}, ${year}`;
  return [
    renderTable({
      title: 'Health',
      subject,
      columnWidths: { Date: 10, 'What was seen': 66, Status: 24 },
      rows: healthEntries.map(entry => buildHealthRow(entry, job.unit)),
    }),
    renderTable({
      title: 'Observations',
      subject,
      columnWidths: {
        Date: 10,
        Weight: 13,
        Comb: 14,
        Moult: 12,
        Crop: 18,
        Notes: 33,
      },
      rows: await listObservationRows(job, condition),
    }),
    renderTable({
      title: 'Egg notes',
      subject,
      columnWidths: { Date: 10, Eggs: 39, Note: 51 },
      rows: await listEggRows(job, condition),
    }),
    renderTable({
      title: 'Care',
      subject,
      columnWidths: { Kind: 12, What: 35, Amount: 24, Times: 9, When: 20 },
      rows: await listCareRows(job, condition),
    }),
  ];
}

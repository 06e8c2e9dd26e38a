import type { Database } from '../../database/schema';
import { APP_NAME } from '../../constants/labels';
import { getYearRange, toLocalDate, type LocalDate } from '../../domain/dates';
import { listYears } from '../../domain/lookback';
import { sumValues } from '../../domain/numbers';
import type { HenProfile } from '../../domain/records';
import type { PdfDocument } from '../../platform/pdfExporter';
import { findEntryRange, selectHens } from '../henService';
import { selectPhotoId } from '../photoService';
import { getSettings } from '../settingsService';
import { buildCoopSection, listCoopYears } from './coopSection';
import { buildCoverPage } from './coverPage';
import { buildBaseName } from './fileName';
import { buildHenSection, type HenSelection } from './henSection';
import { html, type Html } from './html';
import { choosePhotoEdge } from './photos';
import { createProgressTracker, type ProgressOptions } from './progressTracker';
import type { ReportContext, ReportJob } from './reportContext';
import { buildStylesheet } from './stylesheet';

export type ReportScope =
  | { kind: 'journal' }
  | { kind: 'year'; hen: HenProfile; year: number };

interface ReportPlan {
  subject: string;
  selections: HenSelection[];
  coopYears: number[];
}

async function planReport(
  database: Database,
  scope: ReportScope,
  today: LocalDate,
): Promise<ReportPlan> {
  if (scope.kind === 'year') {
    const { hen, year } = scope;
    return {
      subject: `${hen.name} ${year}`,
      selections: [{ hen, years: [year] }],
      coopYears: [],
    };
  }
  const selections: HenSelection[] = [];
  for (const hen of await selectHens(database).execute()) {
    const entryRange = await findEntryRange(database, hen.id);
    selections.push({ hen, years: entryRange ? listYears(entryRange) : [] });
  }
  return {
    subject: `Journal ${today}`,
    selections,
    coopYears: await listCoopYears(database),
  };
}

async function countPhotos(
  database: Database,
  { hen, years }: HenSelection,
): Promise<number> {
  const portraitCount = hen.photoId === null ? 0 : 1;
  if (years.length === 0) {
    return portraitCount;
  }
  const { combPhotoCount } = await database
    .selectFrom('observation')
    .select(eb =>
      eb.fn.count<number>(selectPhotoId('observation.id')).as('combPhotoCount'),
    )
    .where('henId', '=', hen.id)
    .where('date', '>=', getYearRange(years[0]).start)
    .where('date', '<=', getYearRange(years[years.length - 1]).end)
    .executeTakeFirstOrThrow();
  return portraitCount + combPhotoCount;
}

/** Resolves to null if the journal has no hen and no coop log. */
export async function buildReport(
  context: ReportContext,
  scope: ReportScope,
  options: ProgressOptions = {},
): Promise<PdfDocument | null> {
  const { database, clock, pdfExporter } = context;
  const today = toLocalDate(clock.now());
  const plan = await planReport(database, scope, today);
  const { subject, selections, coopYears } = plan;
  if (selections.length === 0 && coopYears.length === 0) {
    return null;
  }

  const photoCount = sumValues(
    await Promise.all(
      selections.map(selection => countPhotos(database, selection)),
    ),
  );
  const yearCount = sumValues(selections.map(({ years }) => years.length));
  const stepCount = photoCount + yearCount + coopYears.length;
  const job: ReportJob = {
    ...context,
    today,
    unit: (await getSettings(context)).unit,
    photoEdge: choosePhotoEdge(photoCount),
    startStep: createProgressTracker(clock, stepCount, options),
  };

  const sections: Html[] = [];
  if (scope.kind === 'journal') {
    sections.push(await buildCoverPage(job, selections));
  }
  for (const selection of selections) {
    sections.push(await buildHenSection(job, selection));
  }
  for (const year of coopYears) {
    sections.push(await buildCoopSection(job, year));
  }

  const document = html`<!DOCTYPE html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${APP_NAME}: ${subject}</title>
        ${await buildStylesheet(pdfExporter)}
      </head>
      <body>
        ${sections}
      </body>
    </html>`;
  return { html: document.toString(), baseName: buildBaseName(subject) };
}

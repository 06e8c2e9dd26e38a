import {
  APP_NAME,
  ARCHIVE_STATUS_LABELS,
  TEMPERAMENT_LABELS,
} from '../../constants/labels';
import { formatHenAge } from '../../domain/age';
import {
  formatFullDate,
  formatShortDate,
  type LocalDate,
} from '../../domain/dates';
import type { Fact, Lookback } from '../../domain/lookback';
import type { Hen, HenProfile } from '../../domain/records';
import { createLookbackReader } from '../lookbackService';
import { buildEntryTables } from './entryTables';
import { html, type Html } from './html';
import { readPhotoDataUri } from './photos';
import type { ReportJob } from './reportContext';
import { renderHenDrawing } from './svg';
import { renderNote } from './table';
import { renderFacts, renderYearOverview } from './yearOverview';

export interface HenSelection {
  hen: HenProfile;
  /** Oldest first. A year without entries is left out of the report. */
  years: number[];
}

function listProfileFacts(hen: Hen, today: LocalDate): Fact[] {
  const facts = [
    { label: 'Breed', value: hen.breed },
    { label: 'Hatched', value: hen.hatchDate && formatFullDate(hen.hatchDate) },
    {
      label: hen.status === 'active' ? 'Age' : 'Age when she left',
      value: hen.hatchDate && formatHenAge(hen, today),
    },
    {
      label: 'Temperament',
      value: hen.temperament && TEMPERAMENT_LABELS[hen.temperament],
    },
    hen.status !== 'active' && {
      label: ARCHIVE_STATUS_LABELS[hen.status],
      value: hen.statusDate && formatFullDate(hen.statusDate),
    },
  ];
  return facts.filter((fact): fact is Fact => Boolean(fact && fact.value));
}

async function buildPortrait(job: ReportJob, hen: HenProfile): Promise<Html> {
  if (hen.photoId === null) {
    return renderHenDrawing(hen);
  }
  await job.startStep(hen.name);
  const dataUri = await readPhotoDataUri(job, hen.photoId);
  return dataUri
    ? html`<img class="portrait" alt="" src="${dataUri}" />`
    : renderHenDrawing(hen);
}

async function buildProfile(job: ReportJob, hen: HenProfile): Promise<Html> {
  return html`<header>
    ${await buildPortrait(job, hen)}
    <div>
      <small>${APP_NAME} · ${formatFullDate(job.today)}</small>
      <h1>${hen.name}</h1>
      ${renderFacts(listProfileFacts(hen, job.today))}
      ${[hen.temperamentNote, hen.note].map(renderNote)}
    </div>
  </header>`;
}

async function buildCombPhotos(
  job: ReportJob,
  { combPhotos }: Lookback,
  subject: string,
): Promise<Html | null> {
  const figures: Html[] = [];
  for (const { photoId, date } of combPhotos) {
    await job.startStep(subject);
    const dataUri = await readPhotoDataUri(job, photoId);
    const image = dataUri
      ? html`<img alt="" src="${dataUri}" />`
      : html`<div class="placeholder">Photo missing</div>`;
    figures.push(
      html`<figure>${image}<small>${formatShortDate(date)}</small></figure>`,
    );
  }
  return figures.length === 0
    ? null
    : html`<div class="photos">
        <h3>Comb through the year <small>${subject}</small></h3>
        ${figures}
      </div>`;
}

/** Her profile, then each year. The first year shares the profile's page. */
export async function buildHenSection(
  job: ReportJob,
  { hen, years }: HenSelection,
): Promise<Html> {
  const profile = await buildProfile(job, hen);
  const readLookback = await createLookbackReader(job, hen, job.today);
  const articles: Html[] = [];
  for (const year of years) {
    const subject = `${hen.name}, ${year}`;
    await job.startStep(subject);
    const lookback = await readLookback(year);
    if (lookback.hasEntries) {
      articles.push(html`<article>
        <h2>${hen.name} in ${year}</h2>
        ${renderYearOverview(job, hen, lookback)}
        ${await buildCombPhotos(job, lookback, subject)}
        ${await buildEntryTables(job, hen, lookback)}
      </article>`);
    }
  }
  return html`<section>
    ${profile}
    ${articles.length > 0
      ? articles
      : html`<p class="summary">No entries have been written for her.</p>`}
  </section>`;
}

import { APP_NAME, ARCHIVE_STATUS_LABELS } from '../../constants/labels';
import { formatFullDate } from '../../domain/dates';
import { formatCount, formatNumber } from '../../domain/numbers';
import { getEggTotals } from '../eggService';
import type { HenSelection } from './henSection';
import { html, type Html, type HtmlValue } from './html';
import type { ReportJob } from './reportContext';
import { renderHenDrawing } from './svg';
import { renderTable } from './table';

const MAX_DRAWING_COUNT = 5;

function formatYears(years: number[]): string {
  return years.length > 1
    ? `${years[0]} to ${years[years.length - 1]}`
    : String(years[0] ?? 'No entries');
}

async function buildHenRow(
  job: ReportJob,
  { hen, years }: HenSelection,
): Promise<HtmlValue[]> {
  const { lifetimeCount } = await getEggTotals(job, hen.id, job.today);
  return [
    html`<b>${hen.name}</b>`,
    hen.breed,
    hen.status === 'active'
      ? 'In the flock'
      : ARCHIVE_STATUS_LABELS[hen.status],
    formatYears(years),
    formatNumber(lifetimeCount),
  ];
}

export async function buildCoverPage(
  job: ReportJob,
  selections: HenSelection[],
): Promise<Html> {
  const drawings = selections
    .slice(0, MAX_DRAWING_COUNT)
    .map(({ hen }) => renderHenDrawing(hen));
  return html`<section>
    <div class="cover">
      <div>${drawings}</div>
      <h1>${APP_NAME}</h1>
      <p>The whole journal, up to ${formatFullDate(job.today)}</p>
    </div>
    ${renderTable({
      title: 'The flock',
      subject: formatCount(selections.length, 'hen'),
      columnWidths: { Name: 28, Breed: 30, Status: 16, Years: 17, Eggs: 9 },
      rows: await Promise.all(
        selections.map(selection => buildHenRow(job, selection)),
      ),
    })}
  </section>`;
}

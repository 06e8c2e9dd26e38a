import { EGG_FLAG_LABELS } from '../../constants/labels';
import { getYearRange } from '../../domain/dates';
import {
  listCareFacts,
  listEggFacts,
  listMoultFacts,
  type Fact,
  type Lookback,
} from '../../domain/lookback';
import { formatNumber } from '../../domain/numbers';
import { EGG_FLAGS, type Hen } from '../../domain/records';
import type { WeightUnit } from '../../domain/weight';
import { buildEggChart } from '../../drawing/eggChart';
import {
  getEggChartData,
  hasEggChart,
  hasWeightChart,
  listEggLegendItems,
} from '../../drawing/lookbackCharts';
import {
  createTimeAxis,
  type LegendItem,
  type TimeAxis,
} from '../../drawing/timeAxis';
import { buildWeightChart } from '../../drawing/weightChart';
import { describeYear } from '../../guide/yearSummary';
import { colors } from '../../theme';
import { html, type Html } from './html';
import type { ReportJob } from './reportContext';
import { renderChart } from './svg';

/** The width of an A4 page inside its margins, in CSS pixels. */
const CHART_WIDTH = 698;

/** Every hen's charts for a year share one axis. */
const axesByYear = new Map<number, TimeAxis>();

function getYearAxis(year: number): TimeAxis {
  const axis =
    axesByYear.get(year) ?? createTimeAxis(getYearRange(year), CHART_WIDTH);
  axesByYear.set(year, axis);
  return axis;
}

export function renderFacts(facts: Fact[]): Html {
  return html`<dl>
    ${facts.map(
      ({ label, value }) => html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
    )}
  </dl>`;
}

function renderLegendItem({ label, color }: LegendItem): Html {
  return html`<small
    ><i style="background: ${colors[color]}"></i>${label}</small
  >`;
}

function listCountFacts(lookback: Lookback): Fact[] {
  const { eggs } = lookback;
  return [
    { label: 'Eggs', value: formatNumber(eggs.total) },
    ...EGG_FLAGS.map(flag => ({
      label: EGG_FLAG_LABELS[flag],
      value: formatNumber(eggs[`${flag}Count`]),
    })),
    ...listCareFacts(lookback),
  ];
}

function renderEggFigure(axis: TimeAxis, lookback: Lookback): Html {
  const chart = buildEggChart(axis, getEggChartData(lookback));
  return html`<figure>
    <h3>Eggs by month ${listEggLegendItems(lookback).map(renderLegendItem)}</h3>
    ${renderChart({ ...chart, shapes: [...chart.shapes, ...chart.barShapes] })}
  </figure>`;
}

function renderWeightFigure(
  axis: TimeAxis,
  { weighings, moultBands }: Lookback,
  unit: WeightUnit,
): Html {
  return html`<figure>
    <h3>Weight</h3>
    ${renderChart(buildWeightChart(axis, { weighings, moultBands, unit }))}
  </figure>`;
}

/** The summary, figures and charts that the Lookback screen shows. */
export function renderYearOverview(
  { today, unit }: ReportJob,
  hen: Hen,
  lookback: Lookback,
): Html {
  const axis = getYearAxis(lookback.year);
  const summary = describeYear({
    ...lookback,
    hen,
    today,
    unit,
    healthEntryCount: lookback.healthEntries.length,
  });
  return html`
    <p class="summary">${summary}</p>
    <div class="counts">${renderFacts(listCountFacts(lookback))}</div>
    ${hasEggChart(lookback) && renderEggFigure(axis, lookback)}
    ${hasWeightChart(lookback) && renderWeightFigure(axis, lookback, unit)}
    ${renderFacts([...listEggFacts(lookback), ...listMoultFacts(lookback)])}
  `;
}

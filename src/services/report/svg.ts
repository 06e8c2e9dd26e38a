import { choosePlumage } from '../../domain/plumage';
import type { Hen } from '../../domain/records';
import { buildHenShapes, HEN_VIEW_BOX } from '../../drawing/henFigure';
import type { Shape } from '../../drawing/shapes';
import type { Chart } from '../../drawing/timeAxis';
import { plumages } from '../../theme/plumages';
import { html, type Html } from './html';

function renderAttribute([key, value]: [string, string | number]): Html {
  const name = key.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
  const rounded =
    typeof value === 'number' ? Math.round(value * 100) / 100 : value;
  return html` ${name}="${rounded}"`;
}

function renderShape({ kind, ...properties }: Shape): Html {
  const attributes = Object.entries(properties)
    .filter(([key]) => key !== 'text')
    .map(renderAttribute);
  const text = 'text' in properties && properties.text;
  return html`<${kind}${attributes}>${text}</${kind}>`;
}

export function renderChart({ width, height, shapes }: Chart): Html {
  return html`<svg class="chart" viewBox="0 0 ${width} ${height}">
    ${shapes.map(renderShape)}
  </svg>`;
}

export function renderHenDrawing(hen: Hen): Html {
  const plumage = plumages[choosePlumage(hen)];
  return html`<svg
    class="portrait"
    viewBox="${HEN_VIEW_BOX}"
    style="background: ${plumage.backdrop}"
  >
    ${buildHenShapes(plumage).map(renderShape)}
  </svg>`;
}

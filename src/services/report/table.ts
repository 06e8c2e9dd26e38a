import { html, type Html, type HtmlValue } from './html';

export interface Table {
  title: string;
  /** Whose table it is. The head repeats on each page, so that a loose page can be identified. */
  subject: string;
  /** Percentages of the page width by column heading. */
  columnWidths: Record<string, number>;
  rows: HtmlValue[][];
}

/** Keeps the line breaks that the keeper typed. */
export function renderNote(text: string | null): HtmlValue {
  return text ? html`<div class="note">${text}</div>` : null;
}

function renderRow(cells: HtmlValue[]): Html {
  // prettier-ignore
  return html`<tr>${cells.map(cell => html`<td>${cell}</td>`)}</tr>`;
}

/** Renders nothing without rows. */
export function renderTable({
  title,
  subject,
  columnWidths,
  rows,
}: Table): Html | null {
  if (rows.length === 0) {
    return null;
  }
  const headings = Object.keys(columnWidths);
  return html`<table>
    ${headings.map(
      heading => html`<col style="width: ${columnWidths[heading]}%" />`,
    )}
    <thead>
      <tr>
        <td colspan="${headings.length}">
          <h3>${title} <small>${subject}</small></h3>
        </td>
      </tr>
      <tr>
        ${headings.map(heading => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

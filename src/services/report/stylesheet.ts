import { APP_NAME } from '../../constants/labels';
import type { PdfExporter } from '../../platform/pdfExporter';
import { colors, fonts } from '../../theme';
import { html, type Html } from './html';

async function buildFontFace(
  pdfExporter: PdfExporter,
  fontFamily: string,
): Promise<Html> {
  const base64 = await pdfExporter.readFontBase64(fontFamily);
  // prettier-ignore
  return html`@font-face { font-family: '${fontFamily}'; src: url(data:font/ttf;base64,${base64}); }`;
}

/** All text is dark, so that it stays legible if a printer leaves out backgrounds. */
export async function buildStylesheet(pdfExporter: PdfExporter): Promise<Html> {
  const fontFaces = await Promise.all(
    Object.values(fonts).map(family => buildFontFace(pdfExporter, family)),
  );
  // prettier-ignore
  return html`<style>
    ${fontFaces}
    @page {
      size: A4;
      margin: 36pt 36pt 44pt;
      @bottom-left { content: '${APP_NAME}'; font: 10px '${fonts.regular}'; color: ${colors.textSecondary}; }
      @bottom-right { content: counter(page); font: 10px '${fonts.regular}'; color: ${colors.textSecondary}; }
    }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    body {
      font: 12px/1.4 '${fonts.regular}', sans-serif;
      color: ${colors.text};
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    section + section, article + article { break-before: page; }
    figure, dl, tr, thead, .photos { break-inside: avoid; }
    h2, h3, thead, tbody tr:nth-child(-n + 2):not(:last-child) { break-after: avoid; }
    tbody tr:last-child { break-before: avoid; }

    h1, h2, h3, b, dd, th { font-weight: normal; color: ${colors.heading}; }
    h1, h2 { font-family: '${fonts.title}', serif; line-height: 1.2; }
    h3, .counts dd { font-family: '${fonts.extraBold}', sans-serif; }
    b, dd, th, .vet { font-family: '${fonts.bold}', sans-serif; }
    h1 { font-size: 34px; }
    h2 { font-size: 22px; padding-bottom: 6px; border-bottom: 3px solid ${colors.primary}; }
    h3 { font-size: 15px; padding: 14px 0 4px; }
    small, dt { font: 11px/1.4 '${fonts.regular}', sans-serif; color: ${colors.textSecondary}; }
    h3 small { margin-left: 10px; }
    h3 i { display: inline-block; width: 9px; height: 9px; margin-right: 4px; border-radius: 3px; }
    .note { white-space: pre-wrap; }

    .cover { padding: 70px 0 36px; text-align: center; }
    .cover .portrait { margin: 0 6px; }
    .cover h1 { margin: 24px 0 6px; font-size: 44px; }
    .cover p { font-size: 16px; color: ${colors.textSecondary}; }

    header { display: flex; align-items: flex-start; margin-bottom: 18px; }
    header > div { flex: 1; margin-left: 18px; }
    header dl { margin: 4px 0; }
    .portrait { width: 112px; height: 112px; border-radius: 26px; object-fit: cover; }

    .summary { margin-top: 12px; padding: 10px 14px; border-radius: 12px; font-size: 13px; text-wrap: pretty; background: ${colors.primarySurface}; }
    dl { display: flex; flex-wrap: wrap; margin-top: 10px; }
    dl div { margin: 0 28px 4px 0; }
    .counts dl { margin: 10px -3px 0; }
    .counts dl div { display: flex; flex: 1; flex-direction: column-reverse; margin: 0 3px; padding: 6px 0; border-radius: 10px; text-align: center; background: ${colors.tile}; }
    .counts dd { font-size: 18px; }
    .chart { display: block; width: 100%; }

    .photos { font-size: 0; }
    .photos figure { display: inline-block; width: 16.66%; padding: 4px 8px 4px 0; vertical-align: top; text-align: center; }
    .photos img, .placeholder { display: block; width: 100%; height: 104px; margin-bottom: 2px; border-radius: 10px; object-fit: cover; }
    .placeholder { font-size: 11px; line-height: 104px; color: ${colors.textSecondary}; background: ${colors.track}; }

    table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 11px; }
    th, tbody td { padding: 3px 8px 3px 0; text-align: left; vertical-align: top; border-bottom: 1px solid ${colors.divider}; }
    th { border-bottom-color: ${colors.heading}; }
    .vet { margin-left: 4px; padding: 1px 8px; border-radius: 9px; white-space: nowrap; color: ${colors.vet}; background: ${colors.vetSurface}; }
  </style>`;
}

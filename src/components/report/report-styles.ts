import { PALETTES } from '@/theme/tokens';

import type { Html } from './html';
import type { ReportFonts } from './report-types';

const { primary, faint, divider, page, go, check, danger } = PALETTES.daylight;

function declareFont(weight: number, base64: string): string {
  return `@font-face { font-family: Geist; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

export function renderStyles(fonts: ReportFonts): Html {
  const css = `
    ${declareFont(400, fonts.regular)}
    ${declareFont(600, fonts.semibold)}
    @page { size: A4; margin: 15mm; @bottom-right { content: counter(page) ' of ' counter(pages); font: 9pt Geist; } }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; color: ${primary}; font: 9.5pt/1.35 Geist, sans-serif; overflow-wrap: anywhere; }
    h1, h2, h3, strong { font-weight: 600; }
    h1 { margin: 2pt 0 0; font-size: 26pt; line-height: 1.1; }
    h2 { margin: 12pt 0 0; padding-bottom: 3pt; border-bottom: 1pt solid ${primary}; font-size: 12pt; }
    h2, h3 { break-after: avoid; }
    p { margin: 5pt 0 0; }
    header { display: flex; justify-content: space-between; align-items: center; gap: 12pt; padding: 12pt 14pt; border-radius: 6pt; }
    header p { font-size: 12pt; font-weight: 600; }
    header svg { flex: none; width: 56pt; height: 56pt; fill: none; stroke: currentColor; stroke-width: 1.5; stroke-linecap: round; stroke-linejoin: round; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    tr, figure, .unbroken { break-inside: avoid; page-break-inside: avoid; }
    th, td { padding: 2.5pt 8pt 2.5pt 0; border-bottom: 0.5pt solid ${divider}; text-align: left; vertical-align: top; }
    th, figcaption, .secondary { color: ${faint}; font-weight: 400; }
    th { width: 26%; }
    .results td:last-child { width: 20%; padding-right: 0; text-align: right; }
    .numbered td:first-child { width: 5%; }
    .Go, .Pass { color: ${go}; }
    .Check { color: ${check}; }
    .NotSuitable, .Fail { color: ${danger}; }
    .void .Go, .void .Pass { color: inherit; }
    .photo-row { display: flex; gap: 4mm; margin-top: 7pt; }
    figure { width: calc(50% - 2mm); margin: 0; font-size: 9pt; }
    figure > :first-child { display: block; width: 100%; height: 72mm; background: ${page}; object-fit: contain; line-height: 72mm; text-align: center; }
    .signatures { display: flex; gap: 8mm; margin: 38pt 0 12pt; }
    .signatures div { flex: 1; padding-top: 3pt; border-top: 0.75pt solid ${primary}; }
  `;
  return { markup: `<style>${css}</style>` };
}

import { formatDateTime } from '@/domain/format-date';
import { DISCLAIMER, FLAG_LABELS } from '@/domain/labels';
import { BANNER_COLORS } from '@/theme/tokens';

import { html, type Html } from './html';
import { renderChecklist, renderGround, renderMethod, renderParticulars } from './report-sections';
import { renderStyles } from './report-styles';
import type { ReportInput, ReportPhoto } from './report-types';
import { EQUIPMENT_ICON_PATHS } from '../equipment/icon-paths';

const PHOTOS_PER_ROW = 2;

function renderHeader({ reference, state, job, summary }: ReportInput): Html {
  const { fill, text } = BANNER_COLORS[state];
  return html`<header style="background: ${fill}; color: ${text}">
    <div>
      Access equipment inspection report · ${reference}
      <h1>${FLAG_LABELS[state]}</h1>
      <p>${summary.method.name} · ${job.siteLabel}</p>
    </div>
    <svg viewBox="0 0 24 24"><path d="${EQUIPMENT_ICON_PATHS[summary.method.id]}" /></svg>
  </header>`;
}

function renderPhoto({ dataUri, caption }: ReportPhoto): Html {
  return html`<figure>
    ${dataUri === null ? html`<div class="secondary">Photo missing</div>` : html`<img src="${dataUri}" alt="" />`}
    <figcaption>${caption}</figcaption>
  </figure>`;
}

function renderPhotos(photos: ReportPhoto[]): Html[] {
  const rowCount = Math.ceil(photos.length / PHOTOS_PER_ROW);
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const rowPhotos = photos.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW);
    return html`<section class="unbroken">
      ${rowIndex === 0 && html`<h2>Photos</h2>`}
      <div class="photo-row">${rowPhotos.map(renderPhoto)}</div>
    </section>`;
  });
}

function renderSignature({ summary, reference, printedAt }: ReportInput): Html {
  return html`<section class="unbroken">
    <h2>Confirmation</h2>
    <p><strong>${DISCLAIMER}</strong> ${summary.reminders.join(' ')}</p>
    <div class="signatures secondary">
      <div>Signature</div>
      <div>Name and position</div>
      <div>Date and time</div>
    </div>
    <p class="secondary">
      Report ${reference}, made with Footing on ${formatDateTime(printedAt)} from the details
      entered. It is not a certificate or a statement of legal compliance.
    </p>
  </section>`;
}

/** A self-contained A4 document: fonts and photos are inlined, and it has no script. */
export function renderReport(input: ReportInput): string {
  const isValid = input.state === 'Go' || input.state === 'Check';
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>Inspection report ${input.reference}</title>
        ${renderStyles(input.fonts)}
      </head>
      <body class="${isValid ? '' : 'void'}">
        ${[
          renderHeader(input),
          renderParticulars(input),
          renderMethod(input),
          renderGround(input.summary),
          renderChecklist(input.inspection),
          renderPhotos(input.photos),
          renderSignature(input),
        ]}
      </body>
    </html>`.markup;
}

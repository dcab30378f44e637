import { joinParts } from '@/domain/format';
import { formatDateTime } from '@/domain/format-date';
import { formatPhotoCaveats, listMethodPhotos } from '@/domain/photo';
import type { JobRecord } from '@/domain/record-types';
import type { AppServices } from '@/lib/services';
import { formatSharedFileName } from '@/lib/shared-file-name';
import { FONT_ASSETS } from '@/theme/fonts';
import { FONT_FAMILIES } from '@/theme/tokens';

import { renderReport } from './render-report';
import type { ReportPhoto, ReportSubject } from './report-types';

/** About 290 dpi at the printed width of 88 mm. */
const MAX_PHOTO_SIDE_PX = 1000;

/** Sequential, so that one full-size photo is decoded at a time. */
async function encodePhotos(
  { files, images }: AppServices,
  record: JobRecord,
  subject: ReportSubject,
): Promise<ReportPhoto[]> {
  const reportPhotos: ReportPhoto[] = [];
  for (const photo of listMethodPhotos(record, subject.summary.method.id)) {
    const isMissing = (await files.getSize(photo.fileName)) === 0;
    reportPhotos.push({
      dataUri: isMissing
        ? null
        : await images.encodeDataUri(files.getUri(photo.fileName), MAX_PHOTO_SIDE_PX),
      caption: joinParts([formatDateTime(photo.createdAt), formatPhotoCaveats(photo, subject.job)]),
    });
  }
  return reportPhotos;
}

/** Renders the PDF and opens the share sheet. */
export async function shareReport(
  services: AppServices,
  record: JobRecord,
  subject: ReportSubject,
): Promise<void> {
  const { printing, sharing } = services;
  const reportHtml = renderReport({
    ...subject,
    photos: await encodePhotos(services, record, subject),
    fonts: {
      regular: await printing.readFontBase64(FONT_ASSETS[FONT_FAMILIES.regular]),
      semibold: await printing.readFontBase64(FONT_ASSETS[FONT_FAMILIES.semibold]),
    },
    printedAt: services.getCurrentTime(),
  });
  await sharing.shareFile({
    uri: await printing.createPdf(reportHtml),
    fileName: formatSharedFileName(['Report', subject.job.siteLabel, subject.reference], 'pdf'),
    mimeType: 'application/pdf',
  });
}

import { getTagSubject } from './report-subject';
import { shareReport } from './share-report';
import { createFakeDevice } from '../../../test/fakes/fake-device';
import { buildTaggedRecord, RULE_CONTEXT } from '../../../test/support/record-presets';

async function shareTagReport(record, storedFileNames: string[] = []) {
  const device = createFakeDevice();
  for (const fileName of storedFileNames) device.fileContents.set(fileName, Uint8Array.of(1));
  await shareReport(device.services, record, getTagSubject(record, RULE_CONTEXT));
  return device;
}

it('shares the PDF under the site label and the tag’s reference', async () => {
  const device = await shareTagReport(buildTaggedRecord());
  expect(device.sharedFiles).toMatchObject([
    { fileName: 'Report-Unit-4-soffit-7A2F-91CD.pdf', mimeType: 'application/pdf' },
  ]);
});

it('inlines only the photos of the reported method', async () => {
  const record = buildTaggedRecord({ photos: [{}, { methodId: 'step_ladder' }, {}] });
  const device = await shareTagReport(
    record,
    record.photos.map(({ fileName }) => fileName),
  );
  expect(device.printedDocuments[0].match(/<img src="data:/g)).toHaveLength(2);
});

it('prints a placeholder for a photo whose file is missing', async () => {
  const device = await shareTagReport(buildTaggedRecord({ photos: [{}] }));
  expect(device.printedDocuments[0]).toContain('Photo missing');
});

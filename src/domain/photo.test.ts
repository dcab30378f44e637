import { formatPhotoCaveats, listMethodPhotos } from './photo';
import { buildJob, buildPhoto, buildRecord } from '../../test/support/builders';

describe('listMethodPhotos', () => {
  it('returns only the photos of methodId', () => {
    const photos = [buildPhoto(), buildPhoto({ id: 'photo-2', methodId: 'step_ladder' })];
    expect(listMethodPhotos(buildRecord({ photos }), 'step_ladder')).toEqual([photos[1]]);
  });
});

describe('formatPhotoCaveats', () => {
  it.each([
    ['', { height_m: 2.8 }],
    ['Drawn for 3.2 m', { height_m: 3.2 }],
    ['Added after tagging', { isAddedAfterTagging: true }],
    ['Added after tagging · Drawn for 3.2 m', { isAddedAfterTagging: true, height_m: 3.2 }],
  ])('returns %p on a 2.8 m job for %j', (expected, photoFields) => {
    expect(formatPhotoCaveats(buildPhoto(photoFields), buildJob({ height_m: 2.8 }))).toBe(expected);
  });
});

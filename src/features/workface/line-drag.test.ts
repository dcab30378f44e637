import { moveLineEnd, startLineDrag } from './line-drag';

const PHOTO = { width_px: 1500, height_px: 2000 };
const LINE = { start: { x: 500, y: 500 }, end: { x: 500, y: 900 } };

function dragLine(origin, touch, handleRadius = 100) {
  return moveLineEnd(startLineDrag(LINE, origin, handleRadius), touch, PHOTO);
}

it('moves an end within handleRadius by as much as the touch moved', () => {
  expect(dragLine({ x: 560, y: 580 }, { x: 570, y: 530 })).toEqual({
    start: { x: 510, y: 450 },
    end: LINE.end,
  });
});

it('moves the nearer end when both are within handleRadius', () => {
  expect(dragLine({ x: 500, y: 710 }, { x: 500, y: 810 }, 300)).toEqual({
    start: LINE.start,
    end: { x: 500, y: 1000 },
  });
});

it('draws a new line from a touch outside handleRadius', () => {
  expect(dragLine({ x: 601, y: 500 }, { x: 1200, y: 500 })).toEqual({
    start: { x: 601, y: 500 },
    end: { x: 1200, y: 500 },
  });
});

it('stops the end at the edges of the photo', () => {
  expect(dragLine(LINE.end, { x: -50, y: 2600 }).end).toEqual({ x: 0, y: 2000 });
});

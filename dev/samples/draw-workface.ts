const [WIDTH, HEIGHT] = [1500, 2000];
const [EAVES_Y, GROUND_Y] = [560, 1700];
const [BRICK_WIDTH, COURSE_HEIGHT] = [90, 30];

/** A JPEG data URI of a wall at 200 px a metre. Its 2.0 m door is 400 px high. */
export function drawWorkface(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');

  function fillRectangle(color: string, x: number, y: number, width: number, height: number): void {
    if (!context) return;
    context.fillStyle = color;
    context.fillRect(x, y, width, height);
  }

  fillRectangle('#c5ced6', 0, 0, WIDTH, HEIGHT);
  fillRectangle('#8f7565', 0, EAVES_Y, WIDTH, GROUND_Y - EAVES_Y);
  for (let y = EAVES_Y, course = 0; y < GROUND_Y; y += COURSE_HEIGHT, course += 1) {
    for (let x = (-(course % 2) * BRICK_WIDTH) / 2; x < WIDTH; x += BRICK_WIDTH) {
      fillRectangle('#7a5443', x, y, BRICK_WIDTH - 4, COURSE_HEIGHT - 4);
    }
  }
  fillRectangle('#454a52', 0, EAVES_Y - 220, WIDTH, 200);
  fillRectangle('#1d1f23', 0, EAVES_Y - 24, WIDTH, 30);
  for (const x of [170, 1130]) {
    fillRectangle('#e6e6e2', x, 760, 240, 240);
    fillRectangle('#3b4a5a', x + 12, 772, 102, 216);
    fillRectangle('#3b4a5a', x + 126, 772, 102, 216);
  }
  fillRectangle('#26364a', 200, GROUND_Y - 400, 180, 400);
  fillRectangle('#c9c9c4', 350, GROUND_Y - 210, 14, 34);
  fillRectangle('#77777a', 0, GROUND_Y, WIDTH, HEIGHT - GROUND_Y);
  return canvas.toDataURL('image/jpeg');
}

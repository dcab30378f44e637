import { readFile } from 'node:fs/promises';

import { test as base, expect, type Locator, type Page } from '@playwright/test';

export interface JobDetails {
  label: string;
  height: string;
  duty?: string;
  ground?: string;
  /** Labels of further radio buttons, such as "Indoors". */
  options?: string[];
  /** Labels of task and hazard chips. */
  chips?: string[];
}

type Name = string | RegExp;

/** Operates the preview as a user does, and counts the taps. */
export class AppDriver {
  readonly page: Page;
  tapCount = 0;

  constructor(page: Page) {
    this.page = page;
  }

  /** The topmost screen is last in the document. */
  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getField(name: Name) {
    return this.page.getByRole('textbox', { name, exact: true }).last();
  }

  getText(text: Name) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  getTab(title: string) {
    return this.page.getByRole('tab', { name: `${title} tab` });
  }

  /** Waits for the items that mount after the first screenful. Every checklist has at least 8. */
  async listChecklistItems() {
    const items = this.page.getByRole('radiogroup');
    await items.nth(7).waitFor();
    return items.all();
  }

  getRankedRows() {
    return this.page.getByRole('button', { name: /^Rank \d+/ });
  }

  async tap(target: Locator) {
    this.tapCount += 1;
    await target.click();
  }

  pressButton(name: Name) {
    return this.tap(this.getButton(name));
  }

  selectRadio(name: string) {
    return this.tap(this.page.getByRole('radio', { name, exact: true }));
  }

  openTab(title: string) {
    return this.tap(this.getTab(title));
  }

  async openMethod(methodName: string) {
    await this.tap(this.getRankedRows().filter({ hasText: methodName }));
    await expect(this.page.getByRole('heading', { name: methodName })).toBeInViewport();
  }

  async fillJobForm({
    label,
    height,
    duty = 'Light',
    ground = 'Concrete slab',
    ...job
  }: JobDetails) {
    await expect(this.getField('Site label')).toBeFocused();
    await this.page.keyboard.insertText(label);
    await this.tap(this.getField('Working height'));
    await this.page.keyboard.type(height);
    for (const name of [duty, ...(job.options ?? [])]) await this.selectRadio(name);
    for (const name of job.chips ?? []) await this.pressButton(name);
    await this.selectRadio(ground);
  }

  async createJob(job: JobDetails) {
    await this.pressButton('New Job');
    await this.fillJobForm(job);
    await this.pressButton('Save');
    await expect(this.getRankedRows()).toHaveCount(12);
  }

  /** Not counted in `tapCount`. */
  async answerChecklist(getAnswer: (index: number) => string | null = () => 'Pass') {
    for (const [index, item] of (await this.listChecklistItems()).entries()) {
      const name = getAnswer(index);
      if (name) await item.getByRole('radio', { name }).click();
    }
  }

  async getBox(target: Locator) {
    await target.hover({ trial: true });
    const box = await target.boundingBox();
    if (!box) throw new Error(`${target} has no bounding box`);
    return box;
  }

  /** Leaves the mouse button down. */
  async beginDrag(from: { x: number; y: number }, to: { x: number; y: number }) {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await this.page.mouse.move(to.x, to.y, { steps: 12 });
  }

  /** The points are in pixels of a photo that is `photoWidth_px` wide. */
  async drawReferenceLine(photoWidth_px: number, ...points: [x: number, y: number][]) {
    await expect(this.getField('Reference length')).toBeVisible();
    const box = await this.getBox(this.page.getByTestId('photo-frame'));
    const scale = box.width / photoWidth_px;
    const [from, to] = points.map(([x, y]) => ({ x: box.x + x * scale, y: box.y + y * scale }));
    await this.beginDrag(from, to);
    await this.page.mouse.up();
  }

  /** Photographs the sample wall and sets the scale from its door. */
  async scaleSamplePhoto(referenceLength = '2.0') {
    await this.pressButton('Take photo');
    await this.drawReferenceLine(1500, [290, 1300], [290, 1700]);
    await this.getField('Reference length').fill(referenceLength);
    await this.pressButton('Next');
  }

  async downloadFile(buttonName: string, timeout?: number) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout }),
      this.pressButton(buttonName),
    ]);
    const path = await download.path();
    return { path, fileName: download.suggestedFilename(), readBytes: () => readFile(path) };
  }

  async chooseFile(
    buttonName: string,
    file: string | { name: string; mimeType: string; buffer: Buffer },
  ) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await chooser.setFiles(file);
  }
}

export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await runTest(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

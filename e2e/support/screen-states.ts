import { expect } from '@playwright/test';

import type { AppDriver } from './app-driver';

export interface ScreenState {
  url: string;
  prepare?: (app: AppDriver) => Promise<unknown>;
  /** Text that shows that the state has been reached. It is scrolled into view. */
  text: string | RegExp;
}

const SAMPLES = 'sample=12';
const SET_DOWN = `/?${SAMPLES}`;
const TOWER_JOB = `jobId=sample-2&methodId=tower_narrow&${SAMPLES}`;
const SETTLE_TIME_MS = 500;
const OWN_TOWER = {
  'Equipment ID': 'TW-01',
  'Working height': '8.2',
  'Own mass': '160',
  'Rated load': '275',
  'Base width': '0.85',
  'Base length': '1.8',
};

async function typeHeight(app: AppDriver, text: string) {
  await app.getField('Working height in metres').fill(text);
  await app.page.keyboard.press('Enter');
}

function pressButtons(...names: (string | RegExp)[]) {
  return async (app: AppDriver) => {
    for (const name of names) await app.pressButton(name);
  };
}

async function submitChecklist(app: AppDriver, failedIndex = -1) {
  await app.answerChecklist((index) => (index === failedIndex ? 'Fail' : 'Pass'));
  await app.pressButton('Submit');
}

async function supersedeTag(app: AppDriver) {
  await app.pressButton('Re-inspect');
  await submitChecklist(app);
  await pressButtons('Go to tag', 'Finalise', 'Back')(app);
  await app.openTab('Tags');
  await app.pressButton('Earlier tags');
}

const SELECTION_STATES: Record<string, ScreenState> = {
  'job-setup-new': { url: '/job-setup', text: 'New job' },
  'job-setup-errors': {
    url: '/job-setup',
    prepare: async (app) => {
      await app.getField('Working height').fill('2.85');
      await app.pressButton('Save');
    },
    text: 'A site label is required.',
  },
  'job-setup-write-failure': {
    url: '/job-setup?fail=write',
    prepare: async (app) => {
      await app.fillJobForm({ label: 'Shop sign', height: '3.2', chips: ['Live doorway'] });
      await app.pressButton('Save');
    },
    text: 'Could not save',
  },
  'job-setup-client': {
    url: '/job-setup',
    prepare: pressButtons('Client and address'),
    text: /^Address$/,
  },
  'job-setup-discard': {
    url: `/job-setup?jobId=sample-1&${SAMPLES}`,
    prepare: pressButtons('Increase height', 'Close'),
    text: 'Discard changes?',
  },
  'set-down-empty': { url: '/', text: 'Start a job' },
  'set-down': { url: SET_DOWN, text: 'Depot lighting' },
  'set-down-filtered': {
    url: SET_DOWN,
    prepare: pressButtons('Heavy Fixing'),
    text: 'Depot lighting',
  },
  'set-down-next-step': {
    url: `/tag/sample-7?${SAMPLES}`,
    prepare: pressButtons('Open in Set-Down'),
    text: 'Within 10 m',
  },
  'set-down-excluded': {
    url: `/tag/sample-7?${SAMPLES}`,
    prepare: pressButtons('Open in Set-Down'),
    text: 'excluded: overhead lines',
  },
  'set-down-confirm': {
    url: `/tag/sample-1?${SAMPLES}`,
    prepare: pressButtons('Open in Set-Down', 'Decrease height'),
    text: 'Confirm set-down',
  },
  'set-down-read-only': { url: '/?sample=1', text: 'read-only' },
  'set-down-no-method': {
    url: SET_DOWN,
    prepare: (app) => typeHeight(app, '30'),
    text: /specialist/,
  },
  'set-down-low': {
    url: SET_DOWN,
    prepare: (app) => typeHeight(app, '1,8'),
    text: 'from the ground?',
  },
  'set-down-invalid-height': {
    url: SET_DOWN,
    prepare: (app) => typeHeight(app, '31'),
    text: 'Too high',
  },
  'method-ladder': {
    url: SET_DOWN,
    prepare: (app) => app.openMethod('Leaning ladder'),
    text: /Ranked \d/,
  },
  'method-tower': {
    url: SET_DOWN,
    prepare: (app) => app.openMethod('Alloy tower (narrow)'),
    text: /Ranked \d/,
  },
  'method-not-suitable': {
    url: SET_DOWN,
    prepare: (app) => app.openMethod('Step ladder'),
    text: /Ranked \d/,
  },
  'method-expanded': {
    url: `/method/boom_lift?${SAMPLES}`,
    prepare: pressButtons('Expand'),
    text: /Ranked \d/,
  },
  'method-instructions': { url: `/method/tower_wide?${SAMPLES}`, text: 'Set it down' },
  'method-read-only': { url: '/method/scissor_electric?sample=1', text: 'Read-only' },
  ground: { url: `/ground?methodId=boom_lift&${SAMPLES}`, text: 'Square pad' },
  'ground-calculator': { url: '/ground', text: 'Calculator only' },
  'ground-overloaded': {
    url: `/ground?methodId=boom_lift&${SAMPLES}`,
    prepare: pressButtons('No pad'),
    text: 'Ground overloaded',
  },
  'ground-invalid-pad': {
    url: `/ground?${SAMPLES}`,
    prepare: (app) => app.getField('Pad size in millimetres').fill('42'),
    text: 'or 0 for no pad',
  },
  'ground-discard': {
    url: `/ground?methodId=boom_lift&${SAMPLES}`,
    prepare: async (app) => {
      await app.pressButton('Increase pad size');
      await app.openTab('Tags');
    },
    text: 'Discard changes?',
  },
  'ground-unsuitable-method': {
    url: `/ground?methodId=step_ladder&${SAMPLES}`,
    text: 'Not for this job',
  },
  'ground-method-picker': { url: '/ground', prepare: pressButtons(/^Method:/), text: 'Hop-up' },
  'ground-surface-change': {
    url: `/ground?${SAMPLES}`,
    prepare: async (app) => {
      await app.pressButton(/^Surface:/);
      await app.selectRadio('Turf');
      await app.pressButton('Apply');
    },
    text: 'Change the job’s ground?',
  },
};

const CHECK_STATES: Record<string, ScreenState> = {
  inspection: {
    url: `/inspection?${TOWER_JOB}`,
    prepare: async (app) => {
      await app.answerChecklist((index) => ['Pass', 'N/A', 'Fail'][index] ?? null);
      await app.getField(/^Note:/).fill('Rear left spigot clip is missing');
    },
    text: 'Equipment ID',
  },
  'inspection-unfinished': {
    url: `/inspection?${TOWER_JOB}`,
    prepare: async (app) => {
      await app.answerChecklist((index) => (index < 2 ? 'Pass' : null));
      await app.pressButton('Back');
    },
    text: 'Inspection not finished',
  },
  'inspection-unfinished-fail': {
    url: `/inspection?${TOWER_JOB}`,
    prepare: async (app) => {
      await app.answerChecklist((index) => (index === 0 ? 'Fail' : null));
      await app.pressButton('Back');
    },
    text: 'an item failed',
  },
  'inspection-earlier-failure': {
    url: `/inspection?jobId=sample-2&methodId=leaning_ladder&${SAMPLES}`,
    prepare: (app) => app.getField('Equipment ID').fill('LD-07'),
    text: 'It failed its last inspection',
  },
  'inspection-other-equipment': {
    url: `/equipment/tower_narrow?${SAMPLES}`,
    prepare: async (app) => {
      for (const [label, text] of Object.entries(OWN_TOWER)) await app.getField(label).fill(text);
      await app.pressButton('Save');
      await app.openMethod('Alloy tower (narrow)');
      await app.pressButton('Inspect');
      await app.getField('Equipment ID').fill('TW-02');
    },
    text: 'This job uses the figures of TW-01',
  },
  'inspection-passed': {
    url: `/inspection?jobId=sample-7&methodId=low_level_platform&${SAMPLES}`,
    prepare: submitChecklist,
    text: 'Passed',
  },
  'inspection-failed': {
    url: `/tag/sample-5?${SAMPLES}`,
    prepare: pressButtons(/^Fail/),
    text: 'Keep everyone off it',
  },
  'inspection-read-only': {
    url: `/inspection?jobId=sample-0&methodId=tower_narrow&${SAMPLES}`,
    text: 'This job is tagged',
  },
  'workface-camera': { url: `/workface?${TOWER_JOB}`, text: 'Stand square on' },
  'workface-denied': { url: `/workface?${TOWER_JOB}&deny=camera`, text: 'Camera access is off' },
  'workface-scale': {
    url: `/workface?${TOWER_JOB}`,
    prepare: (app) => app.scaleSamplePhoto('25'),
    text: 'Too high',
  },
  'workface-place': {
    url: `/workface?${TOWER_JOB}`,
    prepare: (app) => app.scaleSamplePhoto(),
    text: 'Drag to place',
  },
  'workface-too-large': {
    url: `/workface?${TOWER_JOB}`,
    prepare: (app) => app.scaleSamplePhoto('0.6'),
    text: 'Larger than the photo',
  },
};

const RECORD_STATES: Record<string, ScreenState> = {
  tags: { url: `/tags?${SAMPLES}`, text: 'Today' },
  'tags-empty': { url: '/tags', text: 'No access tags yet' },
  'tags-no-match': {
    url: `/tags?${SAMPLES}`,
    prepare: (app) => app.getField('Search tags').fill('100%'),
    text: 'No tags match',
  },
  'tags-superseded': { url: `/tag/sample-6?${SAMPLES}`, prepare: supersedeTag, text: 'Superseded' },
  'tag-draft': { url: `/tag/sample-7?${SAMPLES}`, text: 'Before you can finalise' },
  'tag-ready': { url: `/tag/sample-1?${SAMPLES}`, text: 'Not finalised' },
  'tag-missing-photo': { url: `/tag/sample-1?${SAMPLES}`, text: 'Photo missing' },
  'tag-finalise': {
    url: `/tag/sample-1?${SAMPLES}`,
    prepare: pressButtons('Finalise'),
    text: 'Finalise with open points?',
  },
  tag: { url: `/tag/sample-0?${SAMPLES}`, text: 'Unit 4 soffit' },
  'tag-long-text': { url: `/tag/sample-3?${SAMPLES}`, text: 'Rear service yard' },
  'tag-expired': { url: `/tag/sample-6?${SAMPLES}`, text: 'Expired' },
  'tag-failed': { url: `/tag/sample-5?${SAMPLES}`, text: 'Not finalised' },
  'tag-failed-reinspection': {
    url: `/tag/sample-0?${SAMPLES}`,
    prepare: async (app) => {
      await app.pressButton('Re-inspect');
      await submitChecklist(app, 2);
      await app.pressButton('Done');
      await app.openTab('Tags');
      await app.pressButton(/^Unit 4 soffit.*Tagged/);
    },
    text: 'Failed re-inspection',
  },
  'tag-export-denied': {
    url: `/tag/sample-0?${SAMPLES}&deny=photos`,
    prepare: pressButtons('Export to Photos'),
    text: 'Allow Photos access in Settings',
  },
  'tag-delete': {
    url: `/tag/sample-0?${SAMPLES}`,
    prepare: pressButtons('Delete'),
    text: 'Delete this job?',
  },
  photo: {
    url: `/tag/sample-7?${SAMPLES}`,
    prepare: async (app) => {
      await app.pressButton('Fit Photo');
      await app.scaleSamplePhoto();
      await pressButtons('Shrink outline', 'Save', /^Photo of/)(app);
    },
    text: 'Low-level platform',
  },
};

const SETTINGS_STATES: Record<string, ScreenState> = {
  settings: { url: '/settings', text: 'Inspector' },
  inspector: { url: '/inspector', text: 'Position' },
  about: { url: '/about', text: /^Version/ },
  'equipment-list': { url: '/equipment', text: 'Step ladder' },
  'equipment-form': { url: '/equipment/boom_lift', text: 'Copy these' },
  'equipment-errors': {
    url: '/equipment/scissor_electric',
    prepare: async (app) => {
      await app.getField('Own mass').fill('3.2');
      await app.pressButton('Save');
    },
    text: 'Too low',
  },
  backup: {
    url: `/backup?${SAMPLES}`,
    prepare: (app) => app.downloadFile('Back up now'),
    text: 'Backup made',
  },
  'backup-progress': {
    url: '/backup?sample=3000',
    prepare: pressButtons('Back up now'),
    text: 'Cancel',
  },
  'restore-plan': {
    url: '/backup',
    prepare: (app) =>
      app.chooseFile('Restore from a file', 'test/fixtures/0000_create_tables/backup.footing'),
    text: 'Restore this backup?',
  },
  'restore-refused': {
    url: '/backup',
    prepare: (app) => app.chooseFile('Restore from a file', 'package.json'),
    text: 'not a Footing backup',
  },
  'database-error': { url: '/?fail=open', text: 'Your records did not open' },
  'render-error': { url: `/workface?${TOWER_JOB}&fail=render`, text: 'Something went wrong' },
};

export const SCREEN_STATES = {
  ...SELECTION_STATES,
  ...CHECK_STATES,
  ...RECORD_STATES,
  ...SETTINGS_STATES,
};

export async function showScreenState(app: AppDriver, state: ScreenState, appearance: string) {
  await app.page.clock.install({ time: '2027-01-09T09:54:00Z' });
  await app.page.goto(`${state.url}${state.url.includes('?') ? '&' : '?'}appearance=${appearance}`);
  await state.prepare?.(app);
  await expect(app.getText(state.text)).toBeVisible();
  await app.page.waitForTimeout(SETTLE_TIME_MS);
  await app.getText(state.text).scrollIntoViewIfNeeded();
  await app.page.mouse.move(0, 0);
}

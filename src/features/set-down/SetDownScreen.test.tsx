import { screen } from '@testing-library/react-native';

import { PLOT_LEFT, PLOT_RIGHT_MARGIN } from './chart/chart-scale';
import { buildGroundCheck, buildInspection } from '../../../test/support/builders';
import { fireGesture, pressButton, typeText } from '../../../test/support/input-events';
import { createJob } from '../../../test/support/screen-flows';
import {
  getButton,
  getRankedRow,
  listRankedRows,
  queryButton,
} from '../../../test/support/screen-queries';
import { LAYOUT, startApp } from '../../../test/support/start-app';
import { READY_JOB, startAppWithJob } from '../../../test/support/start-seeded-app';
import { getOnlyRecord } from '../../../test/support/stored-records';

const FIRST_BAR_X = PLOT_LEFT + 5;
const LAST_BAR_X = LAYOUT.width - PLOT_RIGHT_MARGIN - 5;

function listStepLabels() {
  return screen
    .queryAllByLabelText(/ step, (done|to do)$/)
    .map(({ props }) => props.accessibilityLabel);
}

describe('states', () => {
  it('shows "Start a job" and New Job when no job is active', async () => {
    await startApp();

    expect(screen.getByText('Start a job')).toBeVisible();
    expect(getButton('New Job')).toBeVisible();
  });

  it('returns to "Start a job" when the ranked job is deleted', async () => {
    await startAppWithJob(READY_JOB);
    for (const name of [/^Tag step/, 'Delete', 'Delete job']) await pressButton(name);

    expect(screen.getByText('Start a job')).toBeVisible();
  });

  it('shows the excluding hazard as the reason of an excluded row', async () => {
    await startAppWithJob({ job: { hazards: ['live_doorway'], height_m: 5 } });

    expect(getRankedRow('Step ladder')).toMatchObject({
      flag: 'Not Suitable',
      details: 'excluded: live doorway',
    });
  });

  it('warns about power lines when the job has overhead_lines', async () => {
    await startAppWithJob({ job: { hazards: ['overhead_lines'] } });

    expect(
      screen.getByText('Within 10 m of power lines, stop and call the network operator.'),
    ).toBeVisible();
  });

  it('names the blocker and the remedy when no method is Go or Check', async () => {
    await startAppWithJob({ job: { surfaceId: 'trench_edge' } });

    expect(screen.getByText('No method suits this job')).toBeVisible();
    expect(screen.getByText(/trench edge rules out all 12 methods. Move back/)).toBeVisible();
  });

  it('suggests working from the ground at 2.0 m but not at 2.1 m', async () => {
    await startAppWithJob({ job: { height_m: 2 } });
    expect(screen.getByText('Can you do this from the ground?')).toBeVisible();

    await pressButton('Increase height');
    expect(screen.queryByText('Can you do this from the ground?')).not.toBeOnTheScreen();
  });
});

describe('task chips', () => {
  it('hides rows without renumbering them or changing the job', async () => {
    const device = await startAppWithJob();
    const [allRows, record] = [listRankedRows(), await getOnlyRecord(device)];
    await pressButton('Heavy Fixing');

    expect(listRankedRows()).toHaveLength(5);
    expect(allRows).toEqual(expect.arrayContaining(listRankedRows()));
    expect(await getOnlyRecord(device)).toEqual(record);
  });

  it('does not filter the next job', async () => {
    await startAppWithJob();
    await pressButton('Heavy Fixing');
    await createJob({ label: 'Bay 2' });

    expect(getButton('Heavy Fixing')).not.toBeSelected();
    expect(listRankedRows()).toHaveLength(12);
  });
});

describe('reach chart', () => {
  it('opens Method Detail for a tapped bar, with the shortest reach first', async () => {
    await startAppWithJob();
    await fireGesture('reach-chart-tap', [{ x: FIRST_BAR_X }]);

    expect(screen).toHavePathname('/method/hop_up');
  });

  it('opens only the bars that the task chip leaves visible', async () => {
    await startAppWithJob();
    await pressButton('Heavy Fixing');
    await fireGesture('reach-chart-tap', [{ x: FIRST_BAR_X }]);
    expect(screen).toHavePathname('/');

    await fireGesture('reach-chart-tap', [{ x: LAST_BAR_X }]);
    expect(screen).toHavePathname('/method/boom_lift');
  });
});

describe('next-step bar', () => {
  it('marks the steps that are done', async () => {
    await startAppWithJob(READY_JOB);

    expect(listStepLabels()).toEqual([
      'Ground step, done',
      'Inspect step, done',
      'Photo step, to do',
      'Tag step, to do',
    ]);
  });

  it('opens each step for the chosen method', async () => {
    await startAppWithJob({ job: { chosenMethodId: 'step_ladder' } });
    for (const [step, expectedUrl] of [
      [/^Inspect step/, '/inspection?jobId=job-1&methodId=step_ladder'],
      [/^Photo step/, '/workface?jobId=job-1&methodId=step_ladder'],
      [/^Tag step/, '/tag/job-1'],
    ]) {
      await pressButton(step);
      expect(screen).toHavePathnameWithParams(expectedUrl);
      await pressButton(/^(Back|Close)$/);
    }
    await pressButton(/^Ground step/);
    expect(getButton('Method: Step ladder')).toBeVisible();
  });

  it('asks for pads again when the saved pad overloads the current ground', async () => {
    const methodId = 'scissor_rough_terrain';
    await startAppWithJob({
      job: { chosenMethodId: methodId, height_m: 8, surfaceId: 'turf' },
      groundChecks: [buildGroundCheck({ methodId, chosenPad_mm: 300 })],
      inspections: [buildInspection({ methodId, height_m: 8 })],
    });

    expect(screen.getByText(/Choose pads that the ground can take/)).toBeVisible();
    expect(listStepLabels()).toContain('Ground step, to do');
    expect(queryButton('Confirm set-down')).not.toBeOnTheScreen();
  });

  it('offers no step when the chosen method no longer reaches', async () => {
    await startAppWithJob({ ...READY_JOB, job: { chosenMethodId: 'podium_step', height_m: 9 } });

    expect(screen.getByText(/no longer suits this job/)).toBeVisible();
    expect(listStepLabels()).toEqual([]);
    expect(queryButton('Confirm set-down')).not.toBeOnTheScreen();
  });

  it('asks for a new inspection of a tower that passed at another height', async () => {
    await startAppWithJob({
      job: { chosenMethodId: 'tower_narrow', height_m: 4.1 },
      inspections: [buildInspection({ methodId: 'tower_narrow', height_m: 4 })],
    });

    expect(screen.getByText(/Inspect the tower again/)).toBeVisible();
    expect(queryButton('Confirm set-down')).not.toBeOnTheScreen();
  });

  it('makes a qualifying Draft Ready on Confirm set-down', async () => {
    const device = await startAppWithJob({ ...READY_JOB, job: { chosenMethodId: 'podium_step' } });
    await pressButton('Confirm set-down');

    expect(screen.getByText(/Ready to tag/)).toBeVisible();
    expect((await getOnlyRecord(device)).job.status).toBe('Ready');
  });

  it('refuses Confirm set-down when the height being typed is out of reach', async () => {
    const device = await startAppWithJob({ ...READY_JOB, job: { chosenMethodId: 'podium_step' } });
    await typeText('Working height in metres', '9');
    await pressButton('Confirm set-down');

    expect((await getOnlyRecord(device)).job).toMatchObject({ height_m: 9, status: 'Draft' });
  });
});

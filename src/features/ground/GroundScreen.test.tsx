import { screen } from '@testing-library/react-native';

import { buildGroundCheck } from '../../../test/support/builders';
import { pressButton, retypeKeys, selectRadio, typeText } from '../../../test/support/input-events';
import { createJob, openMethod, openTab } from '../../../test/support/screen-flows';
import {
  getButton,
  getFigure,
  listErrorMessages,
  queryButton,
} from '../../../test/support/screen-queries';
import { startApp } from '../../../test/support/start-app';
import { startAppWithJob } from '../../../test/support/start-seeded-app';

const PAD_LABEL = 'Pad size in millimetres';
const BOOM_URL = '/ground?methodId=boom_lift';

function getPadField() {
  return screen.getByLabelText(PAD_LABEL);
}

function getVerdict() {
  return screen.getByTestId('ground-verdict');
}

describe('with no job', () => {
  async function startAppWithBoomInputs() {
    await startApp({ url: BOOM_URL });
    await pressButton(/^Surface:/);
    await selectRadio('Concrete slab');
    await typeText(PAD_LABEL, '500');
  }

  it('calculates every output', async () => {
    await startAppWithBoomInputs();

    expect(getVerdict()).toHaveTextContent('88%Check');
    expect(getFigure('Leg load')).toHaveTextContent('Leg load64.12 kN · 6.54 t');
    expect(getFigure('Contact pressure')).toHaveTextContent('Contact pressure26.1 t/m²');
    expect(getFigure('Allowable pressure')).toHaveTextContent('Allowable pressure30.0 t/m²');
    expect(getFigure('Minimum pad')).toHaveTextContent('Minimum pad500 mm');
  });

  it('offers no Apply', async () => {
    await startAppWithBoomInputs();

    expect(queryButton('Apply')).not.toBeOnTheScreen();
  });

  it('keeps its inputs between visits', async () => {
    await startApp({ url: '/ground' });
    await typeText(PAD_LABEL, '650');
    await openTab('Settings');
    await openTab('Ground');

    expect(getPadField()).toHaveDisplayValue('650');
  });
});

describe('pad field', () => {
  it.each(['1,200', '1 200'])('reads %j, typed key by key, as 1200 mm', async (keys) => {
    await startAppWithJob({ url: BOOM_URL });
    await retypeKeys(PAD_LABEL, keys);

    expect(screen.getByText(/^1200 mm needs a designed mat/)).toBeVisible();
  });

  it.each(['2.8', '15,5'])('refuses %j with no verdict and no Apply', async (keys) => {
    await startAppWithJob({ url: BOOM_URL });
    await retypeKeys(PAD_LABEL, keys);

    expect(getPadField()).toHaveDisplayValue(keys);
    expect(listErrorMessages()).toEqual(['Enter 100 to 5,000 mm, or 0 for no pad.']);
    expect(screen.queryByTestId('ground-verdict')).not.toBeOnTheScreen();
    expect(getButton('Apply')).toBeDisabled();
  });

  it('takes "No pad", the recommended pad and a 50 mm step with one tap each', async () => {
    await startAppWithJob({ url: BOOM_URL });
    for (const [name, expected] of [
      ['No pad', '0'],
      ['Recommended 700', '700'],
      ['Decrease pad size', '650'],
    ]) {
      await pressButton(name);
      expect(getPadField()).toHaveDisplayValue(expected);
    }
  });

  it('keeps a typed pad for another surface, but not for another method', async () => {
    await startAppWithJob({ url: BOOM_URL });
    await typeText(PAD_LABEL, '600');
    await pressButton(/^Surface:/);
    await selectRadio('Paving');
    expect(getPadField()).toHaveDisplayValue('600');

    await pressButton(/^Method:/);
    await selectRadio('Hop-up');
    expect(getPadField()).toHaveDisplayValue('0');
  });
});

describe('verdict', () => {
  it('is Check when the pad alone is Go but the worst wheel overloads it', async () => {
    await startAppWithJob({ url: BOOM_URL });
    await typeText(PAD_LABEL, '550');

    expect(getVerdict()).toHaveTextContent('73%Check');
    expect(getFigure('Worst wheel')).toHaveTextContent('Worst wheel13.94 t · 154%');
    expect(getFigure('Pad result alone')).toHaveTextContent('Pad result aloneGo');
  });

  it('allows only 4 t/m² when the job has soft_ground', async () => {
    await startAppWithJob({
      job: { hazards: ['soft_ground'] },
      url: '/ground?methodId=podium_step',
    });

    expect(getFigure('Allowable pressure')).toHaveTextContent('Allowable pressure4.0 t/m²');
    expect(getVerdict()).toHaveTextContent(/Not Suitable/);
  });
});

describe('opening values', () => {
  it('are the chosen method and no pad where its bare feet are Go', async () => {
    await startAppWithJob({
      job: { chosenMethodId: 'step_ladder', surfaceId: 'tarmac' },
      url: '/ground',
    });

    expect(getButton('Method: Step ladder')).toBeVisible();
    expect(getButton('Surface: Tarmac')).toBeVisible();
    expect(getPadField()).toHaveDisplayValue('0');
  });

  it('include the saved pad, recomputed on the current surface', async () => {
    await startAppWithJob({
      job: { surfaceId: 'paving' },
      groundChecks: [buildGroundCheck({ methodId: 'boom_lift', chosenPad_mm: 750 })],
      url: BOOM_URL,
    });

    expect(getPadField()).toHaveDisplayValue('750');
    expect(getVerdict()).toHaveTextContent('117%Not Suitable');
  });

  it('are the method from Check Ground and its recommended pad, for that visit only', async () => {
    await startAppWithJob({ job: { chosenMethodId: 'step_ladder' }, url: '/method/boom_lift' });
    await pressButton('Check Ground');
    expect(getButton('Method: Boom lift')).toBeVisible();
    expect(getPadField()).toHaveDisplayValue('700');

    await openTab('Set-Down');
    await openTab('Ground');
    expect(getButton('Method: Step ladder')).toBeVisible();
  });

  it('ignore the unapplied inputs of the previous visit', async () => {
    await startAppWithJob({
      job: { chosenMethodId: 'tower_narrow', surfaceId: 'turf' },
      url: '/ground',
    });
    await pressButton(/^Method:/);
    await selectRadio('Hop-up');
    await pressButton(/^Surface:/);
    await selectRadio('Concrete slab');
    await openTab('Set-Down');
    await pressButton('Discard');
    await openMethod('Alloy tower (narrow)');
    await pressButton('Check Ground');

    expect(getButton('Method: Alloy tower (narrow)')).toBeVisible();
    expect(getButton('Surface: Turf')).toBeVisible();
  });

  it('never include the pad of the previous job', async () => {
    await startAppWithJob({
      groundChecks: [buildGroundCheck({ chosenPad_mm: 450 })],
      url: '/ground',
    });
    await typeText(PAD_LABEL, '650');
    await openTab('Set-Down');
    await pressButton('Discard');
    await createJob({ label: 'Bay 2' });
    await openTab('Ground');

    expect(getPadField()).toHaveDisplayValue('0');
  });
});

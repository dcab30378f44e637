import { fireEvent, screen } from '@testing-library/react-native';

import { SAVE_FAILED_MESSAGE } from '@/lib/error-message';

import { buildOwnEquipment } from '../../../test/support/builders';
import {
  doubleTapButton,
  pressButton,
  retypeKeys,
  typeText,
} from '../../../test/support/input-events';
import { openMethod } from '../../../test/support/screen-flows';
import {
  getButton,
  getFigure,
  getRankedRow,
  listErrorMessages,
} from '../../../test/support/screen-queries';
import { startApp, waitUntilIdle } from '../../../test/support/start-app';
import { READY_JOB, startAppWithJob, TAGGED_JOB } from '../../../test/support/start-seeded-app';
import { getOnlyRecord } from '../../../test/support/stored-records';

const PODIUM_URL = '/equipment/podium_step';
const SCISSOR_URL = '/equipment/scissor_electric';
const PODIUM_FIELDS = {
  'Working height': '3.4',
  'Own mass': '35',
  'Rated load': '150',
  'Base width': '0.8',
  'Base length': '1.5',
};
const SCISSOR_FIELDS = { ...PODIUM_FIELDS, 'Working height': '10', 'Own mass': '3,200' };
const OWN_BOOM = {
  methodId: 'boom_lift',
  revisionId: 'revision-1',
  equipment: buildOwnEquipment(),
};

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await waitUntilIdle();
}

describe('form', () => {
  it('saves each figure, typed key by key, while the last field has focus', async () => {
    const device = await startApp({ url: SCISSOR_URL });
    await retypeKeys('Working height', '9.92');
    await retypeKeys('Outdoor working height', '7,5');
    await retypeKeys('Own mass', '3,200');
    await retypeKeys('Rated load', '227.5');
    await retypeKeys('Maximum wheel load', '1 500');
    await retypeKeys('Base width', '1,5');
    await retypeKeys('Base length', '2.8');
    await pressButton('Save');

    const [{ equipment }] = await device.stores.jobStore.listEquipment();
    expect(equipment).toMatchObject({
      maxHeight_m: 9.92,
      maxOutdoorHeight_m: 7.5,
      selfMass_kg: 3200,
      maxLoad_kg: 227.5,
      maxWheelLoad_kg: 1500,
      footprint_m: { w: 1.5, d: 2.8 },
    });
  });

  it('refuses 3.2 for 3,200 kg with the expected range', async () => {
    const device = await startApp({ url: SCISSOR_URL });
    await fillFields({ ...SCISSOR_FIELDS, 'Outdoor working height': '8', 'Own mass': '3.2' });
    await pressButton('Save');

    expect(listErrorMessages()).toEqual(['Too low. Enter 400 to 25,000 kg.']);
    expect(await device.stores.jobStore.listEquipment()).toEqual([]);
  });

  it('writes once and goes back one screen on a double tap of Save', async () => {
    const device = await startApp({ url: '/settings' });
    const saveEquipment = jest.spyOn(device.stores.jobStore, 'saveEquipment');
    await pressButton(/^My equipment/);
    await pressButton(/^Podium step/);
    await fillFields({ ...PODIUM_FIELDS, Name: 'Van podium', 'Equipment ID': 'P-7' });
    await doubleTapButton('Save');

    expect(saveEquipment).toHaveBeenCalledTimes(1);
    expect(getButton(/^Podium step/)).toHaveTextContent(/Your equipment · Van podium · P-7/);
  });

  it('shows the toast and keeps the figures when the write fails', async () => {
    const device = await startApp({ url: PODIUM_URL });
    await fillFields(PODIUM_FIELDS);
    device.stores.failNextWrite();
    await pressButton('Save');

    expect(device.toasts).toEqual([SAVE_FAILED_MESSAGE]);
    expect(screen.getByLabelText('Own mass')).toHaveDisplayValue('35');
  });
});

describe('own figures', () => {
  it('replace the typical ones on Set-Down and Method Detail', async () => {
    await startAppWithJob({ job: { height_m: 27 }, equipmentRecord: OWN_BOOM });
    expect(getRankedRow('Boom lift')).toMatchObject({
      flag: 'Not Suitable',
      details: 'Only reaches 26.0 m, Your equipment',
    });

    await openMethod('Boom lift');
    expect(getFigure('Laden mass')).toHaveTextContent('Laden mass16,805 kg');
    expect(screen.getByText('Your equipment · Hired 26 m boom · BL-204')).toBeVisible();
  });

  it('make a 7,500 kg wheel load on 10 t/m² NotSuitable on 850 mm, and recommend 900 mm', async () => {
    await startAppWithJob({
      job: { surfaceId: 'paving' },
      equipmentRecord: OWN_BOOM,
      url: '/ground?methodId=boom_lift',
    });
    await typeText('Pad size in millimetres', '850');

    expect(screen.getByText('Your equipment')).toBeVisible();
    expect(screen.getByTestId('ground-verdict')).toHaveTextContent(/Not Suitable/);
    expect(getButton('Recommended 900')).toBeVisible();
  });

  it('make an "Indoors only" lift NotSuitable outdoors', async () => {
    await startAppWithJob({ job: { height_m: 6 }, url: '/method/scissor_electric' });
    await pressButton('Enter your own figures');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Indoors only' }));
    await fillFields(SCISSOR_FIELDS);
    await pressButton('Save');

    expect(getRankedRow('Scissor lift (electric)')).toMatchObject({
      flag: 'Not Suitable',
      details: 'Indoors only, Your equipment',
    });
  });

  it('return a Ready job on that method to Draft, for a new inspection', async () => {
    const device = await startAppWithJob({ ...READY_JOB, url: PODIUM_URL });
    await fillFields(PODIUM_FIELDS);
    await pressButton('Save');

    expect((await getOnlyRecord(device)).job.status).toBe('Draft');
    expect(device.toasts).toEqual(['1 job back to Draft. Inspect again.']);
    expect(getButton('Inspect step, to do')).toBeVisible();
  });

  it('alter no tag', async () => {
    const device = await startAppWithJob({ ...TAGGED_JOB, url: PODIUM_URL });
    const record = await getOnlyRecord(device);
    await fillFields(PODIUM_FIELDS);
    await pressButton('Save');

    expect(await device.stores.jobStore.listEquipment()).toHaveLength(1);
    expect(await getOnlyRecord(device)).toEqual(record);
  });

  it('stay until a reset is confirmed', async () => {
    await startAppWithJob({
      job: { height_m: 27 },
      equipmentRecord: OWN_BOOM,
      url: '/equipment/boom_lift',
    });
    await pressButton('Reset to typical');
    await pressButton('Cancel');
    expect(screen.getByLabelText('Own mass')).toHaveDisplayValue('16575');

    await pressButton('Reset to typical');
    await pressButton('Reset');
    await pressButton('Back');
    expect(getRankedRow('Boom lift')).toMatchObject({
      flag: 'Check',
      details: expect.not.stringContaining('Your equipment'),
    });
  });
});

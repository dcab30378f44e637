import { screen, within } from '@testing-library/react-native';

import { pressButton, selectRadio, typeText } from '../support/input-events';
import { createJob, dragHeightRule, openMethod, openTab } from '../support/screen-flows';
import { getFigure, getRankedRow, listRankedRows } from '../support/screen-queries';
import { startApp } from '../support/start-app';

beforeEach(async () => {
  await startApp();
  await createJob({
    label: 'Unit 4 soffit',
    height: '2.8',
    duty: 'Light',
    task: 'Painting/Finishing',
    ground: 'Concrete slab',
  });
});

it('check 2, create a job: ranks 12 methods, with the podium and step ladder Go above the boom', () => {
  const [podium, stepLadder, boom] = ['Podium step', 'Step ladder', 'Boom lift'].map(getRankedRow);

  expect(listRankedRows()).toHaveLength(12);
  expect(podium).toMatchObject({ rank: 1, flag: 'Go' });
  expect(stepLadder).toMatchObject({ rank: 3, flag: 'Go' });
  expect(boom).toMatchObject({ rank: 10 });
});

it('check 3, height rule: at 9.0 m the towers and scissor lifts lead, and the low methods drop out', async () => {
  await dragHeightRule(2.8, 5, 9);

  expect(getRankedRow('Step ladder')?.flag).toBe('Not Suitable');
  expect(getRankedRow('Podium step')?.flag).toBe('Not Suitable');
  expect(
    listRankedRows()
      .slice(0, 4)
      .map(({ name }) => name),
  ).toEqual([
    'Alloy tower (narrow)',
    'Alloy tower (wide)',
    'Scissor lift (electric)',
    'Scissor lift (rough terrain)',
  ]);
});

it('check 4, hazard exclusion: overhead lines exclude the leaning ladder, both towers and the boom', async () => {
  await pressButton('Edit job');
  await pressButton('Overhead lines');
  await pressButton('Save');

  for (const name of [
    'Leaning ladder',
    'Alloy tower (narrow)',
    'Alloy tower (wide)',
    'Boom lift',
  ]) {
    expect(getRankedRow(name)).toMatchObject({
      flag: 'Not Suitable',
      details: 'excluded: overhead lines',
    });
  }
});

it('check 5, task filter: the Heavy Fixing chip hides the other methods until it is tapped again', async () => {
  await pressButton('Heavy Fixing');
  expect(listRankedRows().map(({ name }) => name)).toEqual([
    'Low-level platform',
    'Alloy tower (wide)',
    'Scissor lift (electric)',
    'Boom lift',
    'Scissor lift (rough terrain)',
  ]);

  await pressButton('Heavy Fixing');
  expect(listRankedRows()).toHaveLength(12);
});

it('check 6, Method Detail: a leaning ladder at 4.0 m has a 75° pitch and a 1.0 m standoff', async () => {
  await typeText('Working height in metres', '4.0');
  await openMethod('Leaning ladder');

  expect(getFigure('Pitch')).toHaveTextContent('Pitch75°');
  expect(getFigure('Standoff')).toHaveTextContent('Standoff1.0 m');
});

it('check 7, ground pad: a rough-terrain scissor on a trench edge overloads it until the minimum pad', async () => {
  await openTab('Ground');
  await pressButton(/^Method:/);
  await selectRadio('Scissor lift (rough terrain)');
  await pressButton(/^Surface:/);
  await selectRadio('Trench edge');

  await typeText('Pad size in millimetres', '0');
  expect(screen.getByTestId('ground-verdict')).toHaveTextContent('6,017%Not Suitable');
  expect(getFigure('Minimum pad')).toHaveTextContent('Minimum pad800 mm');

  await typeText('Pad size in millimetres', '800');
  expect(within(screen.getByTestId('ground-verdict')).getByText('95%')).toBeVisible();
});

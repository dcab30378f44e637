import { screen } from '@testing-library/react-native';

import { SAVE_FAILED_MESSAGE } from '@/lib/error-message';
import { PALETTES } from '@/theme/tokens';

import { pressButton, selectRadio, typeText } from '../../../test/support/input-events';
import { getButton, getRadio, listErrorMessages } from '../../../test/support/screen-queries';
import { restartApp, startApp } from '../../../test/support/start-app';

it('states the metric units', async () => {
  await startApp({ url: '/settings' });

  expect(screen.getByText(/^Metric only.*kN and t\/m²/)).toBeVisible();
});

it('preselects the default task in a new job after a restart', async () => {
  const device = await startApp({ url: '/settings' });
  await pressButton('Heavy Fixing');
  await restartApp(device, '/job-setup');

  expect(getButton('Heavy Fixing')).toBeSelected();
});

it('applies Daylight at once and after a restart', async () => {
  const device = await startApp({ url: '/settings' });
  await selectRadio('Daylight');
  expect(screen.getByText('Heavy Fixing')).toHaveStyle({ color: PALETTES.daylight.body });

  await restartApp(device, '/settings');
  expect(screen.getByText('Heavy Fixing')).toHaveStyle({ color: PALETTES.daylight.body });
});

it('shows the toast and keeps the saved appearance when the write fails', async () => {
  const device = await startApp({ url: '/settings' });
  device.stores.failNextWrite();
  await selectRadio('Daylight');

  expect(device.toasts).toEqual([SAVE_FAILED_MESSAGE]);
  expect(getRadio('Dark')).toBeChecked();
});

it('shows the disclaimer and the typical-figures notice in About', async () => {
  await startApp({ url: '/settings' });
  await pressButton(/^About and safety/);

  expect(screen.getByText('A competent person must confirm the set-down.')).toBeVisible();
  expect(screen.getByText('Typical figures. Check the plate on your equipment.')).toBeVisible();
});

describe('Inspector', () => {
  it('keeps every field, including the focused one, after a restart', async () => {
    const device = await startApp({ url: '/settings' });
    await pressButton(/^Inspector/);
    await typeText('Name', ' Siân Price ');
    await typeText('Position', 'Supervisor');
    await typeText('Company', 'Price & Co');
    await pressButton('Save');
    await restartApp(device, '/settings');

    expect(screen.getByText('Siân Price, Supervisor, Price & Co')).toBeVisible();
  });

  it('refuses a name of 61 characters with an inline error', async () => {
    await startApp({ url: '/inspector' });
    await typeText('Name', 'x'.repeat(61));
    await pressButton('Save');

    expect(listErrorMessages()).toEqual(['Keep it to 60 characters. This has 61.']);
  });

  it('asks before Back discards an edit', async () => {
    const device = await startApp({ url: '/inspector' });
    await typeText('Name', 'Siân Price');
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen).toHavePathname('/');
    expect(await device.stores.settingsStore.getSettings()).toEqual({});
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listRecordFileNames } from '@/db/file-references';
import type { JobRecord } from '@/domain/record-types';

import { advanceApp, startApp, waitUntilIdle } from './start-app';
import { getButton, queryButton } from './user-actions';
import { createFakeDevice } from '../fakes/fake-device';

/** Three rounds put the second tap 150 ms after the first, with a render between rounds. */
const TAP_INTERVAL_ROUND_COUNT = 3;
const TAP_INTERVAL_ROUND_MS = 50;

/** A device that holds `records` and their files, and has no active job. */
export async function createDeviceWithRecords(...records: JobRecord[]) {
  const device = createFakeDevice();
  await device.stores.bulkStore.saveRecords({
    records,
    equipmentRecords: [],
    settings: {},
    writtenFileNames: [],
  });
  for (const fileName of records.flatMap(listRecordFileNames)) {
    device.fileContents.set(fileName, Uint8Array.of(1));
  }
  return device;
}

export async function startAppWithRecords(url: string, ...records: JobRecord[]) {
  return startApp({ device: await createDeviceWithRecords(...records), url });
}

export async function openUrl(url: string) {
  act(() => router.navigate(url));
  await waitUntilIdle();
}

/**
 * Sends the second tap at both timings: at once, and 150 ms later, when the write has finished.
 * The later one lands on `replacementName` where that button has replaced the first.
 */
export async function doubleTap(name: string, replacementName?: string) {
  const button = getButton(name);
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceApp(TAP_INTERVAL_ROUND_COUNT, TAP_INTERVAL_ROUND_MS);
  const laterTarget = replacementName ? getButton(replacementName) : queryButton(name);
  if (laterTarget) fireEvent.press(laterTarget);
  await waitUntilIdle();
}

/** Appends each character to the text that the field shows, as a keyboard does. */
export async function typeKeys(label: string, text: string) {
  for (const character of text) {
    const input = screen.getByLabelText(label);
    fireEvent.changeText(input, input.props.value + character);
  }
  await waitUntilIdle();
}

import { loadStoredState } from '@/state/app-state';

import type { TestApp } from '../support/app-store-driver';

/** The in-memory state must be what a restart would load. */
export async function expectStateToMatchStores({ state, device }: TestApp) {
  const { settings, equipmentRecords, methods, activeRecord } = state.getState();
  expect({ settings, equipmentRecords, methods, activeRecord }).toEqual(
    await loadStoredState(device.stores),
  );
}

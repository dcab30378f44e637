import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JobStore } from '@/db/store-types';
import type { AppServices } from '@/lib/services';

import { createAppActions, type AppActions } from './app-actions';
import { loadStoredState, type AppState } from './app-state';
import { deletePendingFiles } from './file-storage';

export interface AppStore {
  state: StoreApi<AppState>;
  actions: AppActions;
  /** Screens read through these, and write only through `actions`. */
  queries: Pick<JobStore, 'getJob' | 'listJobs' | 'listSupersededJobs'>;
}

/** Opens the database, finishes any interrupted file deletion, and loads the active job. */
export async function createAppStore(services: AppServices): Promise<AppStore> {
  const stores = await services.openStores();
  await deletePendingFiles({ services, stores });
  const storedState = await loadStoredState(stores);
  const state = createStore<AppState>(() => ({
    ...storedState,
    previewHeight_m: null,
    dataVersion: 0,
  }));
  return {
    state,
    actions: createAppActions({ services, stores, state }),
    queries: stores.jobStore,
  };
}

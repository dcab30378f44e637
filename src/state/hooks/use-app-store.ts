import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppActions } from '../app-actions';
import type { AppState } from '../app-state';
import type { AppStore } from '../app-store';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const appStore = use(AppStoreContext);
  if (appStore === null) throw new Error('useAppStore requires an AppStoreContext provider');
  return appStore;
}

export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppStore().state, selector);
}

export function useActions(): AppActions {
  return useAppStore().actions;
}

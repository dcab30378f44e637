import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';

import { navigateBack } from '@/lib/navigation';

import { useConfirm } from './DialogHost';
import { DISCARD_DIALOG } from './use-discard-guard';

interface TabGuard {
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
  /** Calls `navigate`, after asking if the active tab has unsaved changes. */
  leaveTab: (navigate: () => void) => Promise<void>;
}

const TabGuardContext = createContext<TabGuard | null>(null);

export function TabGuardProvider({ children }: { children: ReactNode }): ReactNode {
  const requestConfirmation = useConfirm();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);

  async function leaveTab(navigate: () => void): Promise<void> {
    if (!hasUnsavedChanges || (await requestConfirmation(DISCARD_DIALOG))) navigate();
  }

  return <TabGuardContext value={{ setHasUnsavedChanges, leaveTab }}>{children}</TabGuardContext>;
}

export function useTabGuard(): TabGuard {
  const guard = use(TabGuardContext);
  if (guard === null) throw new Error('useTabGuard requires a TabGuardProvider ancestor');
  return guard;
}

/** `useDiscardGuard` for a tab. The router never removes a tab, so it reports no attempt to. */
export function useTabDiscardGuard(hasUnsavedChanges: boolean): void {
  const { setHasUnsavedChanges, leaveTab } = useTabGuard();

  useEffect(() => {
    setHasUnsavedChanges(hasUnsavedChanges);
    return () => setHasUnsavedChanges(false);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);

  useEffect(() => {
    if (!hasUnsavedChanges || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void leaveTab(navigateBack);
      return true;
    });
    return () => subscription.remove();
  }, [hasUnsavedChanges, leaveTab]);
}

import type { Settings } from '@/domain/settings';

import { publishSettings, type ActionContext } from '../app-state';

export async function saveSettings(
  context: ActionContext,
  changes: Partial<Settings>,
): Promise<void> {
  await context.stores.settingsStore.saveSettings(changes);
  publishSettings(context, changes);
}

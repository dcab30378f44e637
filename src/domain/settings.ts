import type { TaskKind } from './catalogue-types';
import type { Inspector, Timestamp } from './record-types';

export const APPEARANCES = ['Dark', 'Daylight', 'System'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  defaultTaskKind: TaskKind;
  appearance: Appearance;
  inspector: Inspector;
  lastBackupAt: Timestamp | null;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultTaskKind: 'Installation',
  appearance: 'Dark',
  inspector: { name: '', position: '', company: '' },
  lastBackupAt: null,
};

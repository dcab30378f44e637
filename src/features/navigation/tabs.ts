import type { IconComponent } from '@/components/ui/Icon';
import { GroundIcon, RulerIcon, SettingsIcon, TagIcon } from '@/components/ui/icons';

export interface Tab {
  routeName: string;
  title: string;
  icon: IconComponent;
  /** For a screen that is slow to mount: it mounts in the background soon after start-up. */
  isPreloaded?: boolean;
}

export const TABS: Tab[] = [
  { routeName: 'index', title: 'Set-Down', icon: RulerIcon },
  { routeName: 'ground', title: 'Ground', icon: GroundIcon },
  { routeName: 'tags', title: 'Tags', icon: TagIcon, isPreloaded: true },
  { routeName: 'settings', title: 'Settings', icon: SettingsIcon },
];

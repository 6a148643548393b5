import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

import type { en } from '@translations/en';
import type { ScreenName, ScreenProps } from '@/types/navigation';

export type ScreenEntry = {
  [Name in ScreenName]: { component: ComponentType<ScreenProps<Name>>; name: Name; path: string };
}[ScreenName];

/** A tab is named by its root screen's path, which is also the key of its label. */
export type TabEntry = ScreenEntry & {
  /** Drawn over the icon. */
  Badge?: ComponentType;
  icon: LucideIcon;
  path: keyof typeof en.tabs;
};

import type { IconName } from '../components';

/** Every tab of every role, in display order. */
export const TAB_ICONS = {
  Home: 'home',
  Bookings: 'calendar',
  Medicines: 'pill',
  Assistant: 'message-circle',
  Jobs: 'briefcase',
  Week: 'calendar',
  Profile: 'user',
  Settings: 'settings',
} as const satisfies Record<string, IconName>;

export type TabName = keyof typeof TAB_ICONS;

export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

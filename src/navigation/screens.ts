import type { ScreenEntry, TabEntry } from './screenEntry';

/** The first is where the app opens. */
export const SIGNED_OUT_SCREENS: ScreenEntry[] = [];

export const INACTIVE_MEMBER_SCREENS: ScreenEntry[] = [];

/** In the order of the tab bar. */
export const TABS: TabEntry[] = [];

/** These open on top of whichever tab is current, at `/<tab>/<path>`. */
export const DETAIL_SCREENS: ScreenEntry[] = [];

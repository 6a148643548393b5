import type { LinkingOptions, ParamListBase } from '@react-navigation/native';

import type { ScreenEntry } from './screenEntry';
import { DETAIL_SCREENS, INACTIVE_MEMBER_SCREENS, SIGNED_OUT_SCREENS, TABS } from './screens';

function mapPathsByName(screens: readonly ScreenEntry[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

const tabConfigs = TABS.map(
  ({ name, path }) =>
    [
      path,
      { initialRouteName: name, path, screens: { [name]: '', ...mapPathsByName(DETAIL_SCREENS) } },
    ] as const,
);

/** Gives each screen an address: `/app/…` in a browser, `kerteriz://app/…` on a phone. */
export const LINKING: LinkingOptions<ParamListBase> = {
  config: {
    path: 'app',
    screens: {
      ...mapPathsByName([...SIGNED_OUT_SCREENS, ...INACTIVE_MEMBER_SCREENS]),
      ...Object.fromEntries(tabConfigs),
    },
  },
  prefixes: ['kerteriz://'],
};

import type { ReactElement } from 'react';

import { Interruptions } from '@/components/organisms/Interruptions';

import { TabNavigator } from './TabNavigator';

/** The tabs, and whatever can appear over any of them. */
export function ActiveMemberArea(): ReactElement {
  return (
    <>
      <TabNavigator />
      <Interruptions />
    </>
  );
}

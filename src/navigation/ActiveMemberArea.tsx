import type { ReactElement } from 'react';

import { Interruptions } from '@/components/organisms/Interruptions';
import { ConsoleLayout } from '@/screens/Console/ConsoleLayout';

import { TabNavigator } from './TabNavigator';

/** The tabs, and whatever can appear over any of them. */
export function ActiveMemberArea(): ReactElement {
  return (
    <>
      <ConsoleLayout>
        <TabNavigator />
      </ConsoleLayout>
      <Interruptions />
    </>
  );
}

import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { ConnectionBanner } from '@/components/organisms/ConnectionBanner';
import { HazardBanner } from '@/components/organisms/HazardBanner';
import { ScreenLayout } from '@/components/templates/ScreenLayout';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

type Props = Omit<ComponentProps<typeof ScreenLayout>, 'banner' | 'onBack'>;

/** The frame of an active member's screens: Back where there is a way back, and the connection state. */
export function AppScreen(props: Props): ReactElement {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const isTabRoot = useNavigationState(({ routes }) => routes[0]?.key === key);
  const goBack = (): void => {
    navigation.goBack();
  };
  return (
    <ScreenLayout
      {...props}
      banner={
        <>
          <HazardBanner />
          <ConnectionBanner />
        </>
      }
      hasTabBar
      onBack={isTabRoot ? undefined : goBack}
    />
  );
}

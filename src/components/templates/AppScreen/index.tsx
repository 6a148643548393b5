import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { ConnectionBanner } from '@/components/organisms/ConnectionBanner';
import { HazardBanner } from '@/components/organisms/HazardBanner';
import { SosBanner } from '@/components/organisms/SosBanner';
import { SosButton } from '@/components/organisms/SosButton';
import { ScreenLayout } from '@/components/templates/ScreenLayout';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';

type Props = Omit<ComponentProps<typeof ScreenLayout>, 'banner' | 'headerAccessory' | 'onBack'> & {
  hasSosBanner?: boolean;
};

/** The frame of an active member's screens: Back where there is a way back, SOS, and the connection state. */
export function AppScreen({ hasSosBanner = true, ...props }: Props): ReactElement {
  const navigation = useAppNavigation();
  const isBesideMap = useIsWideWindow();
  const { key, name } = useRoute();
  const isTabRoot = useNavigationState(({ routes }) => routes[0]?.key === key);
  const goBack = (): void => {
    navigation.goBack();
  };
  return (
    <ScreenLayout
      {...props}
      banner={
        <>
          {hasSosBanner && <SosBanner />}
          <HazardBanner />
          <ConnectionBanner hasActions={name !== 'UnsentItems'} />
        </>
      }
      headerAccessory={!isBesideMap && <SosButton />}
      onBack={isTabRoot ? undefined : goBack}
    />
  );
}

import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@domain/geo';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { useOpenMapsApp } from '@/hooks/map/useOpenMapsApp';

type Props = { iconOnly?: boolean; target: Coordinates };

/** Opens `target` in the phone's maps app. Renders nothing in a browser. */
export function NavigateButton({ iconOnly = false, target }: Props): null | ReactElement {
  const { t } = useTranslation();
  const openMapsApp = useOpenMapsApp();
  if (openMapsApp === null) {
    return null;
  }
  const Control = iconOnly ? IconButton : Button;
  return (
    <Control
      icon={Navigation}
      label={t('map.navigate')}
      onPress={() => openMapsApp(target)}
      variant="secondary"
    />
  );
}

import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { useShortcut } from '@/hooks/keyboard/useShortcut';
import { useMapWorkspace } from '@/hooks/map/useMapWorkspace';

export function FollowButton(): null | ReactElement {
  const { t } = useTranslation();
  const { isFollowing, selectedUnit, setIsFollowing } = useMapWorkspace().selection;
  const toggleFollowing = (): void => setIsFollowing(!isFollowing);
  useShortcut('follow', toggleFollowing, selectedUnit !== undefined);
  if (!selectedUnit) {
    return null;
  }

  return (
    <IconButton
      icon={Navigation}
      label={t(isFollowing ? 'desk.stopFollowing' : 'desk.shortcuts.follow')}
      onPress={toggleFollowing}
      variant={isFollowing ? 'primary' : 'surface'}
    />
  );
}

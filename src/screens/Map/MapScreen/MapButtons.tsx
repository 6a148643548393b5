import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/assets/theme/metrics';
import { CountBadge } from '@/components/atoms/CountBadge';
import { IconButton } from '@/components/atoms/IconButton';
import { useAttentionItems } from '@/components/organisms/AttentionList/useAttentionItems';
import { useOpenOperationCount } from '@/hooks/map/useActiveOperation';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRows } from '@/hooks/rows/useRows';
import { useConsoleColumns } from '@/hooks/theme/useConsoleColumns';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';

import { FollowButton } from './FollowButton';

type Props = {
  /** Further buttons, at the foot of the column. */
  children: ReactNode;
  onOpenUnits: () => void;
  onRecenter: () => void;
};

type CountButtonProps = {
  count: number;
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: 'accent' | 'danger';
};

function CountButton({ count, tone = 'accent', ...buttonProps }: CountButtonProps): ReactElement {
  return (
    <View>
      <IconButton {...buttonProps} variant="surface" />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} tone={tone} />
      </View>
    </View>
  );
}

export function MapButtons({ children, onOpenUnits, onRecenter }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unitCount = useRows('units').length;
  const operationCount = useOpenOperationCount();
  const itemCount = useAttentionItems().length;
  const isWide = useIsWideWindow();
  const { hasAttentionPanel } = useConsoleColumns();

  return (
    <View style={styles.column}>
      {!hasAttentionPanel && itemCount > 0 && (
        <CountButton
          count={itemCount}
          icon={BellRing}
          label={t('attention.button', { itemCount })}
          onPress={() => navigation.navigate('NeedsYou')}
          tone="danger"
        />
      )}
      <IconButton
        icon={LocateFixed}
        label={t('map.recenter')}
        onPress={onRecenter}
        variant="surface"
      />
      {isWide ? (
        <FollowButton />
      ) : (
        <CountButton
          count={unitCount}
          icon={Users}
          label={t('units.button', { unitCount })}
          onPress={onOpenUnits}
        />
      )}
      {/* The banner opens a single operation. */}
      {!isWide && operationCount > 1 && (
        <CountButton
          count={operationCount}
          icon={Siren}
          label={t('map.operationsButton', { operationCount })}
          onPress={() => navigation.navigate('Operations')}
        />
      )}
      <IconButton
        icon={Layers}
        label={t('layers.title')}
        onPress={() => navigation.navigate('Layers')}
        variant="surface"
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { pointerEvents: 'none', position: 'absolute', right: -6, top: -6 },
  // Starts at the right edge, and continues to the left if a card leaves too little height.
  column: {
    flex: 1,
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    marginRight: SPACING.lg,
    minHeight: MIN_TOUCH_SIZE,
    pointerEvents: 'box-none',
  },
});

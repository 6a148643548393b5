import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ForegroundColor } from '@/assets/theme/colors';
import { ICON_SIZE, ICON_STROKE_WIDTH } from '@/assets/theme/metrics';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  color?: ForegroundColor;
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZE;
};

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
export function Icon({ color = 'text', icon: Glyph, size = 'regular' }: Props): ReactElement {
  const { colors } = useAppearance();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={ICON_SIZE[size]} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}

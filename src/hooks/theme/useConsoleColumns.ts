import { useWindowDimensions } from 'react-native';

import { useHasRole } from '@/hooks/session/useCurrentMember';

import { useIsWideWindow } from './useIsWideWindow';

interface ConsoleColumns {
  attentionPanelWidth: number;
  hasAttentionPanel: boolean;
  screenPanelWidth: number;
}

const THREE_COLUMN_MIN_WIDTH = 1200;
const FULL_SIZE_MIN_WIDTH = 1400;

export function useConsoleColumns(): ConsoleColumns {
  const { width } = useWindowDimensions();
  const isWide = useIsWideWindow();
  const isDispatcher = useHasRole('dispatcher');
  const isFullSize = width >= FULL_SIZE_MIN_WIDTH;
  return {
    attentionPanelWidth: isFullSize ? 320 : 296,
    hasAttentionPanel: isWide && isDispatcher && width >= THREE_COLUMN_MIN_WIDTH,
    screenPanelWidth: isFullSize ? 372 : 360,
  };
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '@domain/time';
import type { OfflineArea } from '@/platform/offlineMaps';

import { useIsScreenVisible } from '../navigation/useIsScreenVisible';
import { displayToast } from '../toasts/displayToast';
import type { ConfiguredOfflineMaps } from './useOfflineMaps';

interface OfflineAreas {
  /** Undefined until loaded. */
  areas: OfflineArea[] | undefined;
  deleteArea: (id: string) => void;
  isError: boolean;
  reloadAreas: () => void;
  resumeArea: (id: string) => void;
}

export function useOfflineAreas(offlineMaps: ConfiguredOfflineMaps): OfflineAreas {
  const { t } = useTranslation();
  const { data, isError, refetch } = useQuery({
    enabled: useIsScreenVisible(),
    gcTime: 0,
    queryFn: offlineMaps.listAreas,
    queryKey: ['offlineAreas'],
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'downloading') ? SECOND_MS : false,
  });
  const reloadAreas = (): void => void refetch();
  const callbacks = {
    onError: (): void => displayToast({ message: t('offlineMaps.changeFailed'), tone: 'danger' }),
    onSettled: reloadAreas,
  };

  return {
    areas: data,
    deleteArea: useMutation({ ...callbacks, mutationFn: offlineMaps.deleteArea }).mutate,
    isError,
    reloadAreas,
    resumeArea: useMutation({ ...callbacks, mutationFn: offlineMaps.resumeArea }).mutate,
  };
}

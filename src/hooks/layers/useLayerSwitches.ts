import { useAppSelector } from '@/hooks/runtime/useAppSelector';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { layersActions } from '@/store/slices/layers';

interface LayerSwitches {
  enabledIds: readonly string[];
  setLayerEnabled: (layerId: string, isEnabled: boolean) => void;
}

export function useLayerSwitches(): LayerSwitches {
  const { store } = useRuntime();
  return {
    enabledIds: useAppSelector((state) => state.layers.enabledIds),
    setLayerEnabled: (layerId, isEnabled) => {
      store.dispatch(layersActions.toggled({ isEnabled, layerId }));
    },
  };
}

import { useRuntime } from '@/hooks/runtime/useRuntime';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { layersActions } from '@/store/slices/layers';

interface LayerSwitches {
  enabledIds: readonly string[];
  setLayerEnabled: (layerId: string, isEnabled: boolean) => void;
}

export function useLayerSwitches(): LayerSwitches {
  const { store } = useRuntime();
  return {
    enabledIds: useStoreSelector((state) => state.layers.enabledIds),
    setLayerEnabled: (layerId, isEnabled) => {
      store.dispatch(layersActions.toggled({ isEnabled, layerId }));
    },
  };
}

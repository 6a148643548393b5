import { deleteLayer, patchLayer, putLayer, type LayerFile } from '@/data/services/layers';
import { useOnlineWrite, type OnlineWrite } from '@/hooks/requests/useOnlineWrite';

export function useLayerImport(file: LayerFile): OnlineWrite<string> {
  return useOnlineWrite(async (api, name: string) => ({
    layers: [await putLayer(api, file, name)],
  }));
}

export function useLayerRename(layerId: string): OnlineWrite<string> {
  return useOnlineWrite(async (api, name: string) => ({
    layers: [await patchLayer(api, layerId, name)],
  }));
}

export function useLayerDeletion(): OnlineWrite<string> {
  return useOnlineWrite(async (api, layerId: string) => ({
    layers: [await deleteLayer(api, layerId)],
  }));
}

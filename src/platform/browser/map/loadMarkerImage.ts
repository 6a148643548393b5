import type { MapLibreMap } from 'maplibre-gl';

import { MARKER_IMAGES } from '@/assets/images/markers';

// The images are small enough for the bundler to inline, so they load offline too.
const URL_BY_IMAGE_ID = new Map(Object.entries(MARKER_IMAGES));

/** Ignores an `imageId` that belongs to the base style. */
export async function loadMarkerImage(map: MapLibreMap, imageId: string): Promise<void> {
  const url = URL_BY_IMAGE_ID.get(imageId);
  if (url === undefined) {
    return;
  }
  const image = new Image();
  image.src = url;
  await image.decode();
  // Several tiles can request one image at the same time.
  if (!map.hasImage(imageId)) {
    map.addImage(imageId, image);
  }
}

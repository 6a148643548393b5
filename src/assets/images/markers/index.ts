import type { MarkerIcon } from '@domain/mapFeatures';

import commandPost from './commandPost.png';
import entrance from './entrance.png';
import firstAid from './firstAid.png';
import hazard from './hazard.png';
import hydrant from './hydrant.png';
import pin from './pin.png';
import roadblock from './roadblock.png';
import staging from './staging.png';

/** Lucide icons on 56 by 56 pixel tiles, by image id. Both map renderers take bitmaps only. */
export const MARKER_IMAGES = {
  'marker:command_post': commandPost,
  'marker:entrance': entrance,
  'marker:first_aid': firstAid,
  'marker:hazard': hazard,
  'marker:hydrant': hydrant,
  'marker:pin': pin,
  'marker:roadblock': roadblock,
  'marker:staging': staging,
} satisfies Record<`marker:${MarkerIcon}`, unknown>;

import type { LucideIcon } from 'lucide-react-native';
import Construction from 'lucide-react-native/icons/construction';
import Cross from 'lucide-react-native/icons/cross';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplet from 'lucide-react-native/icons/droplet';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';

import type { FeatureType } from '@domain/mapFeatures';

/** The map draws the same glyphs from assets/images/markers. */
export const GLYPH_BY_FEATURE_TYPE: Record<FeatureType, LucideIcon> = {
  command_post: Flag,
  entrance: DoorOpen,
  first_aid: Cross,
  hazard: TriangleAlert,
  hazard_zone: TriangleAlert,
  hydrant: Droplet,
  perimeter: Pentagon,
  pin: MapPin,
  roadblock: Construction,
  staging: Truck,
};

import type { ReactElement } from 'react';

import type { FeatureType } from '@domain/mapFeatures';
import type { Tone } from '@/assets/theme/colors';
import { IconTile } from '@/components/atoms/IconTile';

import { GLYPH_BY_FEATURE_TYPE } from './featureGlyphs';

type Props = { type: FeatureType };

const TONE_BY_FEATURE_TYPE: Partial<Record<FeatureType, Tone>> = {
  first_aid: 'success',
  hazard: 'danger',
  hazard_zone: 'danger',
  perimeter: 'danger',
  roadblock: 'warning',
};

export function FeatureIcon({ type }: Props): ReactElement {
  return <IconTile icon={GLYPH_BY_FEATURE_TYPE[type]} tone={TONE_BY_FEATURE_TYPE[type]} />;
}

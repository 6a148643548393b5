import { useWatch } from 'react-hook-form';

import type { Coordinates } from '@domain/geo';

/** A cleared coordinate is null, because react-hook-form replaces undefined with the default. */
export type TargetValues = { target_lat?: null | number; target_lng?: null | number };

/** Requires a `FormProvider`. */
export function useFormTarget(): Coordinates | null {
  const [lat, lng] = useWatch<TargetValues, ['target_lat', 'target_lng']>({
    name: ['target_lat', 'target_lng'],
  });
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

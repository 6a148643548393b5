import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@domain/geo';
import { TargetPicker } from '@/components/organisms/TargetPicker';

/** A cleared coordinate is null, because react-hook-form replaces undefined with the default. */
type TargetValues = { target_lat?: null | number; target_lng?: null | number };

export function TargetField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TargetValues>();
  const { field: latitude, fieldState } = useController({ control, name: 'target_lat' });
  const { field: longitude } = useController({ control, name: 'target_lng' });
  const target =
    typeof latitude.value === 'number' && typeof longitude.value === 'number'
      ? { lat: latitude.value, lng: longitude.value }
      : null;

  function setTarget(coordinates: Coordinates | null): void {
    latitude.onChange(coordinates?.lat ?? null);
    longitude.onChange(coordinates?.lng ?? null);
  }

  return (
    <TargetPicker
      error={fieldState.invalid ? t('dispatch.targetRequired') : undefined}
      onChange={setTarget}
      value={target}
    />
  );
}

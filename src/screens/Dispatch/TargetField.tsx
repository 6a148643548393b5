import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@domain/geo';
import { TargetPicker } from '@/components/organisms/TargetPicker';

import { useFormTarget, type TargetValues } from './useFormTarget';

export function TargetField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TargetValues>();
  const { field: latitude, fieldState } = useController({ control, name: 'target_lat' });
  const { field: longitude } = useController({ control, name: 'target_lng' });
  const target = useFormTarget();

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

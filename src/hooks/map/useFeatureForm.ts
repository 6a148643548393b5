import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { createTextSchema } from '@domain/fields';
import { toLatLngPair, type Coordinates } from '@domain/geo';
import {
  featureDetailsSchema,
  getFeatureType,
  getMarkerIcon,
  isValidPointCount,
  MAX_FEATURE_LABEL_LENGTH,
  type FeatureDetails,
} from '@domain/mapFeatures';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { pickChangedFields } from '@/hooks/forms/changedFields';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useOpenOperations } from '@/hooks/operations/useOperations';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useCreateId } from '@/hooks/runtime/useCreateId';

import { findDefaultOperationId, type FeatureDraft } from './featureDraft';

const formSchema = featureDetailsSchema.extend({
  label: createTextSchema(0, MAX_FEATURE_LABEL_LENGTH),
});

export interface FeatureForm {
  control: Control<z.input<typeof formSchema>, unknown, FeatureDetails>;
  /** Saved in place of an empty label, so that a feature can be added without typing. */
  defaultLabel: string;
  isDirty: boolean;
  isSubmitted: boolean;
  isSubmitting: boolean;
  submitForm: () => void;
}

function getInitialValues(
  { editedFeature, kind }: FeatureDraft,
  operationId: null | string,
): FeatureDetails {
  return {
    address: editedFeature?.address ?? null,
    icon: kind === 'marker' ? getMarkerIcon(editedFeature?.icon) : null,
    is_hazard: editedFeature?.is_hazard ?? false,
    label: editedFeature?.label ?? '',
    operation_id: operationId,
  };
}

/** Saves a new feature at `points`, or the changed details of `draft.editedFeature`. */
export function useFeatureForm(
  draft: FeatureDraft,
  points: readonly Coordinates[],
  onSaved: () => void,
): FeatureForm {
  const { editedFeature, kind } = draft;
  const { t } = useTranslation();
  const addFeature = useCommand('addFeature');
  const updateFeature = useCommand('updateFeature');
  const [id] = useState(useCreateId());
  const openOperations = useOpenOperations();
  const initialValues = getInitialValues(draft, findDefaultOperationId(draft, openOperations));
  const { control, formState, handleSubmit } = useZodForm(formSchema, initialValues);
  const { isSubmitting, submitOnce } = useSubmitOnce(onSaved);
  const [icon, is_hazard] = useWatch({ control, name: ['icon', 'is_hazard'] });
  const defaultLabel = t(`mapTools.types.${getFeatureType({ icon, is_hazard, kind })}`);

  async function saveValues(values: FeatureDetails): Promise<void> {
    const details = { ...values, label: values.label || defaultLabel };
    if (editedFeature) {
      const patch = pickChangedFields(initialValues, details);
      await submitOnce(() => updateFeature(editedFeature, patch));
    } else if (isValidPointCount(kind, points.length)) {
      await submitOnce(() =>
        addFeature({ ...details, coords: points.map(toLatLngPair), id, kind }),
      );
    }
  }

  return {
    control,
    defaultLabel,
    isDirty: formState.isDirty,
    isSubmitted: formState.isSubmitted,
    isSubmitting,
    submitForm: () => void handleSubmit(saveValues)(),
  };
}

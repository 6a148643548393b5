import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MARKER_ICONS } from '@domain/mapFeatures';
import { GLYPH_BY_FEATURE_TYPE } from '@/components/molecules/FeatureIcon/featureGlyphs';
import { FormChipGroup } from '@/components/molecules/FormChipGroup';
import { FormTextField } from '@/components/molecules/FormTextField';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import type { FeatureDraft } from '@/hooks/map/featureDraft';
import type { FeatureForm } from '@/hooks/map/useFeatureForm';
import { useRows } from '@/hooks/rows/useRows';

type Props = {
  draft: FeatureDraft;
  form: FeatureForm;
};

export function FeatureFields({ draft, form: { control, defaultLabel } }: Props): ReactElement {
  const { t } = useTranslation();
  const operationOptions = useRows('operations')
    .filter(({ id, status }) => status === 'open' || id === draft.editedFeature?.operation_id)
    .map(({ id, title }) => ({ label: title, value: id }));
  const iconOptions = MARKER_ICONS.map((value) => ({
    icon: GLYPH_BY_FEATURE_TYPE[value],
    label: t(`mapTools.types.${value}`),
    value,
  }));

  return (
    <>
      <FormTextField
        control={control}
        label={t('mapTools.fields.label')}
        name="label"
        placeholder={defaultLabel}
      />
      {draft.kind === 'perimeter' && (
        <Controller
          control={control}
          name="is_hazard"
          render={({ field }) => (
            <SwitchRow
              onValueChange={field.onChange}
              subtitle={t('hazards.switchHint')}
              title={t('mapTools.types.hazard_zone')}
              value={field.value ?? false}
            />
          )}
        />
      )}
      {draft.kind === 'marker' && (
        <FormChipGroup
          control={control}
          label={t('mapTools.fields.icon')}
          name="icon"
          options={iconOptions}
        />
      )}
      <FormTextField control={control} label={t('dispatch.fields.address')} name="address" />
      {operationOptions.length > 0 && (
        <FormChipGroup
          control={control}
          label={t('dispatch.fields.operation')}
          name="operation_id"
          options={[{ label: t('dispatch.noOperation'), value: null }, ...operationOptions]}
        />
      )}
    </>
  );
}

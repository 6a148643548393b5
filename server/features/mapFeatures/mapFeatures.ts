import {
  canDeleteFeature,
  isValidPointCount,
  POINT_LIMITS_BY_KIND,
  type FeatureInput,
  type FeatureKind,
  type FeaturePatch,
  type MapFeature,
} from '@domain/mapFeatures';
import { ApiError } from '@server/core/apiError';
import type { MemberWriteContext, ReadContext } from '@server/core/context';
import { createNotFoundError, findRow, getRow } from '@server/core/rowReads';
import { createRowOnce, insertRow, updateRow, type Created } from '@server/core/rowWrites';

/** Accepts a closed operation, because it may have closed while the write was queued. */
function validateFields(
  context: ReadContext,
  kind: FeatureKind,
  { coords, is_hazard, operation_id }: FeaturePatch,
): void {
  if (coords && !isValidPointCount(kind, coords.length)) {
    const { maximum, minimum } = POINT_LIMITS_BY_KIND[kind];
    throw new ApiError(
      'invalid_input',
      `coords has length ${coords.length}; a ${kind} needs at least ${minimum} and at most ${maximum}`,
      'coords',
    );
  }
  if (is_hazard && kind !== 'perimeter') {
    throw new ApiError(
      'invalid_input',
      `is_hazard requires kind perimeter, received ${kind}`,
      'is_hazard',
    );
  }
  if (operation_id) {
    getRow(context, 'operations', operation_id, 'operation_id');
  }
}

export function createFeature(
  context: MemberWriteContext,
  input: FeatureInput,
): Created<MapFeature> | MapFeature {
  return createRowOnce(context, 'features', { authorColumn: 'created_by', id: input.id }, () => {
    validateFields(context, input.kind, input);
    return insertRow(context, 'features', {
      ...input,
      created_at: context.now,
      created_by: context.caller.id,
    });
  });
}

export function updateFeature(
  context: MemberWriteContext,
  id: string,
  patch: FeaturePatch,
): MapFeature {
  validateFields(context, getRow(context, 'features', id).kind, patch);
  return updateRow(context, 'features', id, patch);
}

/** Deleting a tombstone succeeds and changes nothing, since two members can delete at once. */
export function deleteFeature(context: MemberWriteContext, id: string): MapFeature {
  const feature = findRow(context, 'features', id);
  if (feature === undefined) {
    throw createNotFoundError('features', id);
  }
  if (!canDeleteFeature(context.caller, feature)) {
    throw new ApiError('forbidden', `Only its creator or a dispatcher may delete feature ${id}`);
  }
  return updateRow(context, 'features', id, { deleted_at: feature.deleted_at ?? context.now });
}

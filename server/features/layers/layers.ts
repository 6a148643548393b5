import type { Coordinates } from '@domain/geo';
import type { ImportReport, Layer } from '@domain/layers';
import { ApiError } from '@server/core/apiError';
import type { MemberWriteContext, ReadContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';
import { createRowOnce, insertRow, type Created } from '@server/core/rowWrites';

export function findHome(context: ReadContext): Coordinates | null {
  const { home_lat: lat, home_lng: lng } = getRow(context, 'organizations', context.orgId);
  return lat === null || lng === null ? null : { lat, lng };
}

export function requireFeatures({
  count,
  skipped: [firstSkipped],
  skipped_count,
}: ImportReport): void {
  if (count === 0) {
    const reason = firstSkipped
      ? `all ${skipped_count} items were skipped, starting with row ${firstSkipped.row}: ${firstSkipped.cause}`
      : 'the file has no points, lines or polygons';
    throw new ApiError('layer_empty', `body: ${reason}`, 'body');
  }
}

export function createLayer(
  context: MemberWriteContext,
  fields: Pick<Layer, 'content_id' | 'count' | 'id' | 'name'>,
): Created<Layer> | Layer {
  return createRowOnce(context, 'layers', { authorColumn: 'created_by', id: fields.id }, () =>
    insertRow(context, 'layers', {
      ...fields,
      created_at: context.now,
      created_by: context.caller.id,
    }),
  );
}

import type { Organization, OrganizationPatch } from '@domain/organizations';
import { ApiError } from '@server/core/apiError';
import type { WriteContext } from '@server/core/context';
import { updateRow } from '@server/core/rowWrites';

import { generateJoinCode } from './createOrganization';

export function updateOrganization(context: WriteContext, patch: OrganizationPatch): Organization {
  const organization = updateRow(context, 'organizations', context.orgId, patch);
  if ((organization.home_lat === null) !== (organization.home_lng === null)) {
    const field = organization.home_lat === null ? 'home_lat' : 'home_lng';
    throw new ApiError('invalid_input', 'Set home_lat and home_lng together', field);
  }
  return organization;
}

export function rotateJoinCode(context: WriteContext): Organization {
  return updateRow(context, 'organizations', context.orgId, { join_code: generateJoinCode() });
}

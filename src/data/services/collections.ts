import type { Page } from '@domain/fields';
import type { CollectionName, RowByCollection } from '@domain/sync';

import type { ApiClient } from '../apiClient';

function getCollectionPath(name: CollectionName): string {
  return `/${name.replaceAll('_', '-')}`;
}

export function fetchRow<Name extends CollectionName>(
  api: ApiClient,
  name: Name,
  id: string,
): Promise<RowByCollection[Name]> {
  // The id can come from a link, so it must not be able to change the path.
  return api.sendRequest({ url: `${getCollectionPath(name)}/${encodeURIComponent(id)}` });
}

export function fetchRowPage<Name extends CollectionName>(
  api: ApiClient,
  name: Name,
  params: Record<string, unknown>,
): Promise<Page<RowByCollection[Name]>> {
  return api.sendRequest({ params, url: getCollectionPath(name) });
}

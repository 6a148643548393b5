import { z } from 'zod';

import { createPageSchema, idSchema, pageQuerySchema } from '@domain/fields';
import type { CollectionName, RowByCollection } from '@domain/sync';
import { ROW_SCHEMA_BY_COLLECTION } from '@domain/syncSchemas';
import { createEqualityFilters, getVisibleRow, listVisibleRows } from '@server/core/visibleRows';

import { defineRoute, type Route } from './route';

interface ListRouteOptions<Name extends CollectionName> {
  /** A SQL condition that every listed row meets. */
  condition?: string;
  /** Columns that a query parameter of the same name filters by equality. */
  filterColumns?: Extract<keyof RowByCollection[Name], string>[];
  path: string;
}

export function defineListRoute<Name extends CollectionName>(
  name: Name,
  { condition = 'TRUE', filterColumns = [], path }: ListRouteOptions<Name>,
): Route {
  const filterShape = Object.fromEntries(
    filterColumns.map((column) => [
      column,
      (column.endsWith('_id') ? idSchema : z.string().max(100)).optional(),
    ]),
  );
  return defineRoute({
    method: 'get',
    path,
    summary: `List the ${name.replaceAll('_', ' ')} that you may see`,
    access: 'field',
    query: z.object({ ...filterShape, ...pageQuerySchema.shape }),
    replies: {
      200: createPageSchema<RowByCollection[CollectionName]>(ROW_SCHEMA_BY_COLLECTION[name]),
    },
    handle: ({ query: { after, limit, ...filterValues }, runRead }) =>
      runRead((context) =>
        listVisibleRows(context, name, { after, limit }, [
          { condition },
          ...createEqualityFilters(filterValues),
        ]),
      ),
  });
}

export function defineGetRoute(name: CollectionName, path: string): Route {
  return defineRoute({
    method: 'get',
    path,
    summary: `Read one of the ${name.replaceAll('_', ' ')} that you may see`,
    access: 'field',
    replies: { 200: ROW_SCHEMA_BY_COLLECTION[name] },
    handle: ({ id, runRead }) => runRead((context) => getVisibleRow(context, name, id)),
  });
}

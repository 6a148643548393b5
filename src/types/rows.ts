import type { CollectionName, RowByCollection } from '@domain/sync';

export type RowTable<Name extends CollectionName> = Record<string, RowByCollection[Name]>;

/** The device's copy of each collection, by row id. */
export type RowTables = { [Name in CollectionName]: RowTable<Name> };

import type { Role } from '@domain/members';
import type { Channel } from '@domain/messages';
import type { CollectionName, RowByCollection } from '@domain/sync';

type ColumnName<Name extends CollectionName> = Extract<keyof RowByCollection[Name], string>;

/**
 * Who may read a row: everyone, the members of the channel in `column`, the member in `column`,
 * or the `members` in its JSON array.
 * Dispatchers and admins read every row of their organization, except another `owner`'s.
 */
export type Audience =
  { column: string; kind: 'channel' | 'member' | 'members' | 'owner' } | { kind: 'organization' };

/** Who a row is presented to. `id` is null when one copy goes to every member of a role. */
export interface Viewer {
  id: null | string;
  role: Role;
}

/** Describes a replicated table once, for lists, `/sync` and socket events alike. */
export interface Collection<Name extends CollectionName> {
  audience: Audience;
  booleanColumns?: ColumnName<Name>[];
  /** With each channel that `/sync` sends go this many of its rows, highest `sortColumn` first. */
  getRowCountPerChannel?: (channel: Channel) => number;
  jsonColumns?: ColumnName<Name>[];
  /** The table name. */
  name: Name;
  /** Hides columns from a viewer, or the whole row by returning null. For an `organization` audience only. */
  presentRow?: (row: RowByCollection[Name], viewer: Viewer) => null | RowByCollection[Name];
  /** A snapshot holds the rows that match `condition` and the `recentCount` last changed. */
  snapshot: { condition: string; recentCount: number };
  /** Lists are ordered by this column, highest first. */
  sortColumn: ColumnName<Name>;
}

export type CollectionRegistry = { [Name in CollectionName]: Collection<Name> };

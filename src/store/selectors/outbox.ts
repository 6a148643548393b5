import { createSelector } from '@reduxjs/toolkit';

import { getWriteDefinition } from '@/data/writes';

import type { RootState } from '../createStore';

/** Items that the server does not have: waiting, unconfirmed or refused. */
export const selectUnsentItems = createSelector(
  [(state: RootState) => state.outbox.items],
  (items) => items.filter(({ state }) => state !== 'stored'),
);

/** The ids of rows that show a change which the server does not have yet. */
export const selectUnsentRowIds = createSelector(
  [selectUnsentItems],
  (items): ReadonlySet<string> =>
    new Set(
      items
        .filter(({ state }) => state !== 'refused')
        .flatMap(({ kind, payload }) => getWriteDefinition(kind).listChangedIds(payload)),
    ),
);

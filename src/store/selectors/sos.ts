import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../createStore';
import { selectRows } from './rows';

/** Each sender's latest open SOS. The sender who has waited longest comes first. */
export const selectOpenSos = createSelector(
  [(state: RootState) => selectRows(state, 'sos')],
  (rows) => {
    const oldestFirst = rows
      .filter(({ cleared_at }) => cleared_at === null)
      .sort((a, b) => Date.parse(a.raised_at) - Date.parse(b.raised_at));
    return [...new Map(oldestFirst.map((sos) => [sos.member_id, sos])).values()];
  },
);

import type { ReactElement } from 'react';

import { patchFrame } from '../../control/controlClient';
import { ACCOUNTS, type DemoAccount } from '../../seed/accounts';
import { TEAMS } from '../../seed/teams';
import type { FrameControlProps } from './frameControl';

const ROLE_LABELS = { admin: 'Admin', dispatcher: 'Dispatcher', field: 'Applicant' };

function getGroupName({ role, team }: DemoAccount): string {
  return team ? TEAMS[team].name : ROLE_LABELS[role];
}

const SORTED_ACCOUNTS = Object.values(ACCOUNTS).toSorted((a, b) =>
  getGroupName(a).localeCompare(getGroupName(b)),
);

export function AccountControl({ frame, name }: FrameControlProps): ReactElement {
  const requestAccount = (email: null | string): void => {
    void patchFrame(name, {
      accountRequestId: crypto.randomUUID(),
      email,
      isDriveRequested: false,
    });
  };
  const isListed = SORTED_ACCOUNTS.some(({ email }) => email === frame.email);
  return (
    <>
      <select
        aria-label="Account"
        onChange={({ target }) => {
          requestAccount(target.value);
        }}
        value={frame.email ?? ''}
      >
        {!isListed && (
          <option disabled value={frame.email ?? ''}>
            {frame.email ?? 'Signed out'}
          </option>
        )}
        {SORTED_ACCOUNTS.map((account) => (
          <option key={account.email} value={account.email}>
            {account.fullName} · {getGroupName(account)}
          </option>
        ))}
      </select>
      <button
        disabled={frame.email === null}
        onClick={() => {
          requestAccount(null);
        }}
        type="button"
      >
        Sign out
      </button>
    </>
  );
}

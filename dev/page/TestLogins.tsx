import { Fragment, type ReactElement } from 'react';

import { ACCOUNTS, DEMO_PASSWORD } from '../seed/accounts';

type Props = { joinCode: string };

export function TestLogins({ joinCode }: Props): ReactElement {
  const entries = [
    ['Organization code', joinCode],
    ['Admin', ACCOUNTS.ayse.email],
    ['Dispatcher', ACCOUNTS.deniz.email],
    ['Field member', ACCOUNTS.elif.email],
    ['Password', DEMO_PASSWORD],
  ];
  return (
    <dl className="test-logins">
      {entries.map(([label, value]) => (
        <Fragment key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </Fragment>
      ))}
    </dl>
  );
}

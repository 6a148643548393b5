import type { CollectionName } from '@domain/sync';

import type { ChangeHandler, WriteContext } from './context';
import { isChangeOf, type RowChange } from './events';

/** Lets a feature follow another's rows, in the same transaction, without that one importing it. */
export function defineChangeHandler<Name extends CollectionName>(
  name: Name,
  handleChange: (context: WriteContext, change: RowChange<Name>) => void,
): ChangeHandler {
  return (context, change) => {
    if (isChangeOf(change, name)) {
      handleChange(context, change);
    }
  };
}

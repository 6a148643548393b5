/**
 * Runs a command and adds it to the user's record. `countStored` takes the server's rows by table
 * name, and returns how many times the write is stored in them.
 */
export async function recordWrite({ device, writes }, [name, ...input], countStored) {
  const listItemIds = () => device.listOutboxItems().map(({ id }) => id);
  const previousIds = listItemIds();
  await device.runCommand(name, ...input);
  const itemIds = listItemIds().filter((id) => !previousIds.includes(id));
  writes.push({ countStored, itemIds, name });
}

/** A `countStored` function that counts the rows of `table` which satisfy `isMatch`. */
export function createRowCounter(table, isMatch) {
  return (rows) => rows[table].filter(isMatch).length;
}

/** The row count of each statement that deletes from `table` during `runWork`. */
export async function listDeletionBatchSizes(server, table, runWork) {
  const { mock } = jest.spyOn(server.db, 'execute');
  await runWork();
  return mock.results
    .filter((_, index) => String(mock.calls[index][0]).startsWith(`DELETE FROM main.${table}`))
    .map(({ value }) => value)
    .filter((rowCount) => rowCount > 0);
}

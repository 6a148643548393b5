/** An edit sends only these, so that it does not revert another dispatcher's concurrent change. */
export function pickChangedFields<Values extends object>(
  initial: NoInfer<Values>,
  edited: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(edited).filter(([name, value]) => value !== initial[name as keyof Values]),
  ) as Partial<Values>;
}

import type { Page } from '@domain/fields';

/** `rows` was selected with `limit + 1`: the extra row shows that there is a next page. */
export function createPage<Item>(
  rows: readonly Item[],
  limit: number,
  getCursor: (lastItem: Item) => string,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return { items, next: lastItem === undefined ? null : getCursor(lastItem) };
}

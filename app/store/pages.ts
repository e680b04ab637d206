interface Identified {
  id: string;
}

/** As much of a paged list as has been read, newest first. */
export interface Pages<Item> {
  items: Item[];
  next: string | null;
  /** Whether the reader has gone past the first page. */
  deep: boolean;
}

export const onePage = <Item>(items: Item[], next: string | null = null): Pages<Item> => ({
  items,
  next,
  deep: false,
});

function without<Item extends Identified>(items: Item[], others: Item[]): Item[] {
  const ids = new Set(others.map(({ id }) => id));
  return items.filter(({ id }) => !ids.has(id));
}

/** Adds an older page, or renews the first while keeping the older ones that still join on to it. */
export function withPage<Item extends Identified>(
  pages: Pages<Item> | null | undefined,
  items: Item[],
  next: string | null,
  cursor: string | undefined,
): Pages<Item> {
  if (pages && cursor) return { items: [...pages.items, ...without(items, pages.items)], next, deep: true };
  const joint = pages?.deep && next ? pages.items.findIndex(({ id }) => id === items.at(-1)?.id) : -1;
  if (!pages || joint < 0) return onePage(items, next);
  return { ...pages, items: [...items, ...without(pages.items.slice(joint), items)] };
}

/** Replaces the record of the same id, or adds it at the end. */
export function withRecord<Item extends Identified>(items: Item[], record: Item): Item[] {
  return items.some(({ id }) => id === record.id)
    ? items.map((item) => (item.id === record.id ? record : item))
    : [...items, record];
}

export function dropWhere<Value>(
  record: Record<string, Value>,
  gone: (value: Value, key: string) => unknown,
): void {
  for (const [key, value] of Object.entries(record)) if (gone(value, key)) delete record[key];
}

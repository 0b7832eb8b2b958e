export function getIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

export function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

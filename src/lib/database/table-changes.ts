import type { Table } from 'drizzle-orm';

type Listener = (changedTables: Table[]) => void;

const listeners = new Set<Listener>();
const changedTables = new Set<Table>();

export function subscribeToTableChanges(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function notifyListeners(): void {
  const tables = [...changedTables];
  changedTables.clear();
  for (const listener of listeners) listener(tables);
}

/** Transactions are synchronous, so the listeners run once, after the commit or rollback. */
export function reportTableChange(table: Table): void {
  if (changedTables.size === 0) void Promise.resolve().then(notifyListeners);
  changedTables.add(table);
}

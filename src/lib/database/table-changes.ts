import type { Table } from 'drizzle-orm';

import { waitForBatchedTransaction } from './batched-transaction';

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

/** The listeners run once for a transaction, after its commit or rollback. */
export function reportTableChange(table: Table): void {
  if (changedTables.size === 0) void waitForBatchedTransaction().then(notifyListeners);
  changedTables.add(table);
}

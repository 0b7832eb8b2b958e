import type { Table } from 'drizzle-orm';

import { waitForBatchedTransaction } from './batched-transaction';

type Listener = (changedTables: Table[]) => void;

const MAX_DEFERRAL_MS = 1000;

const listeners = new Set<Listener>();
const changedTables = new Set<Table>();
let isDeferring = false;
let deferralTimer: ReturnType<typeof setTimeout> | undefined;

export function subscribeToTableChanges(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function notifyListeners(): Promise<void> {
  await waitForBatchedTransaction();
  clearTimeout(deferralTimer);
  deferralTimer = undefined;
  if (changedTables.size === 0) return;
  const tables = [...changedTables];
  changedTables.clear();
  for (const listener of listeners) listener(tables);
}

/** The listeners run once for a transaction, after its commit or rollback. */
export function reportTableChange(table: Table): void {
  changedTables.add(table);
  if (!isDeferring) void notifyListeners();
}

/** Reports the changes of operation with the next other change, or after MAX_DEFERRAL_MS. */
export function deferTableChanges(operation: () => void): void {
  deferralTimer ??= setTimeout(notifyListeners, MAX_DEFERRAL_MS);
  isDeferring = true;
  try {
    operation();
  } finally {
    isDeferring = false;
  }
}

import { sql } from 'drizzle-orm';

import { sleep } from '@/lib/sleep';

import type { Database } from './database';

const BATCH_SIZE = 500;

export interface BatchProgress {
  writtenCount: number;
  totalCount: number;
}

export interface BatchOptions {
  /** Aborting rolls the transaction back and rejects its promise. */
  signal?: AbortSignal;
  /** Called between two batches. */
  onProgress?(progress: BatchProgress): void;
}

let lastTransaction: Promise<void> = Promise.resolve();

/** Resolves once no uncommitted batch can be read. That holds until the caller's next I/O or timer. */
export function waitForBatchedTransaction(): Promise<void> {
  return lastTransaction;
}

/**
 * Writes items in one transaction, and yields between batches so that the screen stays responsive.
 * Any other write in that time joins the transaction, so the caller must block user input.
 */
export function runBatchedTransaction<Item>(
  database: Database,
  items: Item[],
  writeBatch: (batch: Item[]) => void,
  { signal, onProgress }: BatchOptions = {},
): Promise<void> {
  async function writeBatches() {
    await sleep(0);
    database.run(sql`begin`);
    try {
      for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
        if (offset > 0) onProgress?.({ writtenCount: offset, totalCount: items.length });
        await sleep(0);
        if (signal?.aborted) throw new Error(`The transaction was aborted at offset=${offset}`);
        writeBatch(items.slice(offset, offset + BATCH_SIZE));
      }
      database.run(sql`commit`);
    } catch (error) {
      database.run(sql`rollback`);
      throw error;
    }
  }

  const transaction = lastTransaction.then(writeBatches);
  lastTransaction = transaction.catch(() => {});
  return transaction;
}

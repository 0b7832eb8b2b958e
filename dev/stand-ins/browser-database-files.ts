import type { DatabaseFiles } from '@/services/database-files';
import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { createSqlJsDatabaseFiles } from './sql-js-database-files';

/** Keeps each database in memory, and in localStorage (about 5 MB) between page loads. */
export function createBrowserDatabaseFiles(): DatabaseFiles {
  const sqlJsPromise = initSqlJs({ locateFile: () => wasmUrl });

  async function loadDatabase(fileName: string): Promise<Database> {
    const sqlJs = await sqlJsPromise;
    return new sqlJs.Database(Uint8Array.fromBase64(localStorage.getItem(fileName) ?? ''));
  }

  const openDatabases = new Map<string, Database>();
  const files = createSqlJsDatabaseFiles(loadDatabase, openDatabases);
  addEventListener('pagehide', () => {
    for (const [fileName, database] of openDatabases) {
      localStorage.setItem(fileName, database.export().toBase64());
    }
  });
  return {
    openDatabase: files.openDatabase,
    async deleteDatabase(fileName) {
      await files.deleteDatabase(fileName);
      localStorage.removeItem(fileName);
    },
  };
}

import { deleteDatabaseAsync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

export interface DatabaseFiles {
  /** Returns a client for the drizzle driver, which calls only prepareSync. */
  openDatabase(fileName: string): Promise<SQLiteDatabase>;
  deleteDatabase(fileName: string): Promise<void>;
}

const connections = new Map<string, SQLiteDatabase>();

/**
 * Neither drizzle nor the garbage collector finalizes a statement, so each would keep its bound
 * values in native memory. A prepared statement is therefore valid only until the next await.
 */
function addStatementFinalization(connection: SQLiteDatabase): SQLiteDatabase {
  function prepareSync(source: string) {
    const statement = connection.prepareSync(source);
    // finalizeSync repeats the error of a failed execution, which the caller has received already.
    void Promise.resolve()
      .then(() => statement.finalizeSync())
      .catch(() => {});
    return statement;
  }
  return { prepareSync } as SQLiteDatabase;
}

export const deviceDatabaseFiles: DatabaseFiles = {
  async openDatabase(fileName) {
    const connection = connections.get(fileName) ?? openDatabaseSync(fileName);
    connections.set(fileName, connection);
    return addStatementFinalization(connection);
  },
  async deleteDatabase(fileName) {
    // expo-sqlite refuses to delete a file that is open.
    await connections.get(fileName)?.closeAsync();
    connections.delete(fileName);
    await deleteDatabaseAsync(fileName);
  },
};

import { deleteDatabaseAsync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

export interface DatabaseFiles {
  /** Returns the same connection for each call with the same fileName. */
  openDatabase(fileName: string): Promise<SQLiteDatabase>;
  deleteDatabase(fileName: string): Promise<void>;
}

const connections = new Map<string, SQLiteDatabase>();

export const deviceDatabaseFiles: DatabaseFiles = {
  async openDatabase(fileName) {
    const connection = connections.get(fileName) ?? openDatabaseSync(fileName);
    connections.set(fileName, connection);
    return connection;
  },
  async deleteDatabase(fileName) {
    // expo-sqlite refuses to delete a file that is open.
    await connections.get(fileName)?.closeAsync();
    connections.delete(fileName);
    await deleteDatabaseAsync(fileName);
  },
};

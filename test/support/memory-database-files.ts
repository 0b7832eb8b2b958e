import initSqlJs from 'sql.js';

import { createSqlJsDatabaseFiles } from '../../dev/stand-ins/sql-js-database-files';

export function createMemoryDatabaseFiles() {
  return createSqlJsDatabaseFiles(async () => new (await initSqlJs()).Database());
}

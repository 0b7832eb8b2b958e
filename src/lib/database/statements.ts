/** General statements. Those that write also refresh the local queries of their table. */
import { type Column, count, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable, SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { reportTableChange } from './table-changes';

/** Can be nested. operation must be synchronous. */
export function runTransaction<Result>(database: Database, operation: () => Result): Result {
  database.run(sql`savepoint operation`);
  try {
    return operation();
  } catch (error) {
    database.run(sql`rollback to operation`);
    throw error;
  } finally {
    database.run(sql`release operation`);
  }
}

/** Unlike inArray, binds one parameter, so the number of values has no limit. */
export function isAnyOf(column: Column, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export function countRows(database: Database, table: SQLiteTable, condition?: SQL): number {
  return database.select({ value: count() }).from(table).where(condition).get()?.value ?? 0;
}

/**
 * Inserts rows or replaces them by primary key; an omitted column becomes null. The rows are bound
 * as one JSON parameter, so their number has no limit.
 */
export function replaceRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): void {
  if (rows.length === 0) return;
  const columns = Object.entries<Column>(getTableColumns(table));
  const names = columns.map(([, column]) => sql.identifier(column.name));
  const values = columns.map((_, index) => `tuple ->> '$[${index}]'`);
  const tuples = rows.map((row) => columns.map(([key]) => Reflect.get(row, key)));
  // Materializing the tuples as JSONB parses each one once instead of once per column.
  database.run(sql`
    with tuples as materialized (
      select jsonb(value) as tuple from json_each(${JSON.stringify(tuples)}))
    insert or replace into ${table} (${sql.join(names, sql`, `)})
    select ${sql.raw(values.join(', '))} from tuples`);
  reportTableChange(table);
}

export function updateRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  values: SQLiteUpdateSetSource<Table>,
  condition?: SQL,
): void {
  const { changes } = database.update(table).set(values).where(condition).run();
  if (changes > 0) reportTableChange(table);
}

export function deleteRows(
  database: Database,
  table: SQLiteTable,
  condition: SQL | undefined,
): void {
  const { changes } = database.delete(table).where(condition).run();
  if (changes > 0) reportTableChange(table);
}

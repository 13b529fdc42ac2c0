// Tables and columns are named as the ledger's lists and fields. Rows cross to SQLite as one bound JSON
// value a statement, since each separate call or value costs a trip to the native side.
import type { SQLiteDatabase } from 'expo-sqlite';
import * as z from 'zod/mini';
import { idRule } from '../domain/ledger/rules';
import { RECORD_SCHEMAS, settingsSchema } from '../domain/ledger/records';

export interface Row {
  id: string;
}

const SCHEMAS = { settings: z.extend(settingsSchema, { id: idRule }), ...RECORD_SCHEMAS };
export type TableName = keyof typeof SCHEMAS;

/** Parents before their children. */
export const TABLE_NAMES = Object.keys(SCHEMAS) as TableName[];

const ROWS_A_STATEMENT = 2_000;

const columnsOf = (table: TableName): [string, z.ZodMiniType][] => Object.entries(SCHEMAS[table].shape);

function selectTable(table: TableName): string {
  const pairs = columnsOf(table).map(([column, rule]) =>
    rule.def.type === 'boolean'
      ? `'${column}', json(iif(${column}, 'true', 'false'))`
      : `'${column}', ${column}`,
  );
  return `(SELECT json_group_array(json_object(${pairs.join()})) FROM (SELECT * FROM ${table} ORDER BY rowid))`;
}

export async function readTables(connection: SQLiteDatabase): Promise<Record<TableName, Row[]>> {
  const columns = TABLE_NAMES.map((table) => `${selectTable(table)} AS ${table}`);
  const tables = await connection.getFirstAsync<Record<TableName, string>>(`SELECT ${columns.join()}`);
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, JSON.parse(tables![table])])) as Record<
    TableName,
    Row[]
  >;
}

async function runInBatches(connection: SQLiteDatabase, sql: string, values: unknown[]): Promise<void> {
  for (let start = 0; start < values.length; start += ROWS_A_STATEMENT) {
    await connection.runAsync(sql, JSON.stringify(values.slice(start, start + ROWS_A_STATEMENT)));
  }
}

export function upsertRows(connection: SQLiteDatabase, table: TableName, rows: Row[]): Promise<void> {
  const columns = columnsOf(table).map(([column]) => column);
  const sql = `INSERT INTO ${table} (${columns.join()})
    SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${columns
      .filter((column) => column !== 'id')
      .map((column) => `${column} = excluded.${column}`)
      .join()}`;
  return runInBatches(connection, sql, rows);
}

export const deleteRows = (connection: SQLiteDatabase, table: TableName, ids: string[]): Promise<void> =>
  runInBatches(connection, `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, ids);

import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import { inTransaction } from './connection';

export type Statement = [sql: string, ...boundValues: string[]];

/** Makes a function that runs all of its statements or none, in as few trips to the native side as it can. */
export function atomicWriter(connection: SQLiteDatabase): (statements: Statement[]) => Promise<void> {
  // There are three for each table at most, and closing the connection finalizes them.
  const prepared = new Map<string, SQLiteStatement>();

  async function run([sql, ...values]: Statement): Promise<void> {
    const statement = prepared.get(sql) ?? (await connection.prepareAsync(sql));
    prepared.set(sql, statement);
    try {
      await statement.executeAsync(...values);
    } catch (error) {
      // A failed statement reports its error again when it is next reset or finalized.
      prepared.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return (statements) => {
    async function runAll(): Promise<void> {
      for (const statement of statements) await run(statement);
    }
    // One statement is a transaction by itself.
    return statements.length > 1 ? inTransaction(connection, runAll) : runAll();
  };
}

import { openSqlStores } from '@/db/open-sql-stores';
import type { SqlDatabase } from '@/db/sql-database';
import type { Stores } from '@/db/store-types';
import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import initSqlJs, { type Database, type SqlJsStatic, type Statement } from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

const STORAGE_KEY = 'footing-database';

export function loadSqlJs(): Promise<SqlJsStatic> {
  return initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
}

/** Publishes `readRowCount` on the page, for the benchmark. */
function countReadRows(sqlite: Database): void {
  const counters = Object.assign(window, { readRowCount: 0 });
  const prepare = sqlite.prepare.bind(sqlite);
  sqlite.prepare = (...args): Statement => {
    const statement = prepare(...args);
    const step = statement.step.bind(statement);
    statement.step = (): boolean => {
      const hasRow = step();
      if (hasRow) counters.readRowCount += 1;
      return hasRow;
    };
    return statement;
  };
}

interface StoreOptions {
  isPersistent: boolean;
  failure: string | null;
  seed: (stores: Stores) => Promise<void>;
}

/** The app's real stores, schema and migrations, on sql.js. */
export function createStoreOpener(
  sqlJs: SqlJsStatic,
  options: StoreOptions,
): () => Promise<Stores> {
  let pendingFailure = options.failure;

  function failOnce(operation: 'open' | 'write'): void {
    if (pendingFailure !== operation) return;
    pendingFailure = null;
    throw new Error(`Simulated failure of a database ${operation}`);
  }

  return async function openStores() {
    failOnce('open');
    const sqlite = new sqlJs.Database(options.isPersistent ? await get(STORAGE_KEY) : undefined);
    const database: SqlDatabase = drizzle(sqlite);
    const stores = await openSqlStores(database);
    await options.seed(stores);
    countReadRows(sqlite);

    // Every write of a store is one transaction.
    const runTransaction = database.transaction.bind(database);
    database.transaction = (write): ReturnType<typeof write> => {
      failOnce('write');
      const result = runTransaction(write);
      if (options.isPersistent) void set(STORAGE_KEY, sqlite.export());
      return result;
    };
    return stores;
  };
}

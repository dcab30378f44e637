import type { Database } from 'sql.js';

import type { FakeDevice } from '../fakes/fake-device';

export interface Fault {
  /** 'call': a store, file or other device call. 'statement': a SQL statement of a transaction. */
  level: 'call' | 'statement';
  /** An error fails one operation. A kill also fails every later one, at both levels. */
  kind: 'error' | 'kill';
  /** Zero-based, among the operations of `level`. */
  index: number;
}

type Device = FakeDevice & { sqlite?: Database };
type Interceptor = (level: Fault['level'], operationName: string) => void;

/** Returns a function that removes the interceptor. */
function interceptCalls(target: object, intercept: Interceptor) {
  const originalMethods = { ...target };
  for (const [name, method] of Object.entries(target)) {
    // getUri is synchronous and performs no I/O.
    if (name === 'getUri') continue;
    Object.assign(target, {
      async [name](...args: unknown[]) {
        intercept('call', name);
        return method(...args);
      },
    });
  }
  return () => Object.assign(target, originalMethods);
}

/** Drizzle binds a statement once for each execution, BEGIN, COMMIT and ROLLBACK included. */
function interceptStatements(sqlite: Database, intercept: Interceptor) {
  const { prepare } = sqlite;
  let isInTransaction = false;
  sqlite.prepare = (source) => {
    const statement = prepare.call(sqlite, source);
    const { bind } = statement;
    statement.bind = (values) => {
      const isBegin = /^begin/i.test(source);
      if (isBegin || isInTransaction) intercept('statement', source);
      if (isBegin || /^(commit|rollback)/i.test(source)) isInTransaction = isBegin;
      return bind.call(statement, values);
    };
    return statement;
  };
  return () => Object.assign(sqlite, { prepare });
}

/** Calls `run` with `fault` injected. `failedOperation` is null if `run` did not reach it. */
export async function runWithFault(device: Device, fault: Fault | null, run: () => unknown) {
  let operationCount = 0;
  let failedOperation = null as string | null;

  const intercept: Interceptor = (level, operationName) => {
    const isKilled = failedOperation !== null && fault?.kind === 'kill';
    if (isKilled || (level === fault?.level && operationCount++ === fault.index)) {
      failedOperation ??= operationName;
      throw new Error(`Injected ${fault?.kind} in ${operationName}`);
    }
  };

  const { jobStore, settingsStore, bulkStore } = device.stores;
  const { files, images, photoLibrary, photoPicker, sharing, backupFiles } = device.services;
  const removers = [
    ...[jobStore, settingsStore, bulkStore],
    ...[files, images, photoLibrary, photoPicker, sharing, backupFiles],
  ].map((target) => interceptCalls(target, intercept));
  if (device.sqlite) removers.push(interceptStatements(device.sqlite, intercept));

  try {
    await run();
    return { error: null, failedOperation };
  } catch (error) {
    return { error, failedOperation };
  } finally {
    removers.forEach((removeInterceptor) => removeInterceptor());
  }
}

import { openSqlStores } from '@/db/open-sql-stores';

import { describeBulkContract } from './bulk-contract';
import { describeFileContract } from './file-contract';
import { describeListContract } from './list-contract';
import { describeRecordContract } from './record-contract';
import { describeSearchContract } from './search-contract';
import { describeSettingsContract } from './settings-contract';
import { createMemoryStores } from '../fakes/memory-stores';
import { createSqlJsDatabase } from '../support/sql-js';

describe.each([
  ['SQL stores', async () => openSqlStores((await createSqlJsDatabase()).database)],
  ['memory stores', async () => createMemoryStores()],
])('%s', (_name, openStores) => {
  describe('records', () => describeRecordContract(openStores));
  describe('files', () => describeFileContract(openStores));
  describe('lists', () => describeListContract(openStores));
  describe('search', () => describeSearchContract(openStores));
  describe('settings', () => describeSettingsContract(openStores));
  describe('bulk access', () => describeBulkContract(openStores));
});

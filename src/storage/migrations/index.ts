import { SCHEMA_VERSION } from '../../domain/settings';
import { NewerStoreError } from '../errors';
import type { Migration, StoredRows } from './migration';
import { toVersion2 } from './toVersion2';

/** The first leads from version 1 to 2, and so on up to SCHEMA_VERSION. */
const MIGRATIONS: Migration[] = [toVersion2];

/**
 * Brings one stored value up to date as it is read. Each carries its own version, so
 * opening an older store writes nothing and cannot be cut off half-way. The settings' version
 * speaks for the whole store.
 */
export function migrate(rows: StoredRows, isSettings: boolean) {
  const version =
    typeof rows.schemaVersion === 'number' ? rows.schemaVersion : 1;
  if (isSettings && version > SCHEMA_VERSION) {
    throw new NewerStoreError();
  }
  return {
    ...MIGRATIONS.slice(version - 1).reduce((older, step) => step(older), rows),
    schemaVersion: SCHEMA_VERSION,
  };
}

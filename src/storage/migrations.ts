import * as v from 'valibot';
import { settingsSchema } from '../domain/settings';
import { digestKey, type Collection } from './collections';
import type { Device } from './device';
import { NewerStoreError } from './errors';

type Rows = Record<string, unknown>;

/** It must leave rows that it has already changed alone: a run that is cut off starts again. */
type Migration = (collection: Collection, rows: Rows) => Rows;

/** The first leads from version 1 to 2, and so on up to SCHEMA_VERSION. */
const MIGRATIONS: Migration[] = [];

const storedRows = v.pipe(v.string(), v.parseJson(), v.looseObject({}));
const versionedSettings = v.pipe(
  storedRows,
  v.looseObject({ schemaVersion: settingsSchema.entries.schemaVersion }),
);

/** Brings the store up to date, and returns the settings' new text. */
export async function migrate(
  device: Device,
  settingsText: string,
  migrations = MIGRATIONS,
) {
  const settings = v.safeParse(versionedSettings, settingsText);
  const schemaVersion = migrations.length + 1;
  if (!settings.success || settings.output.schemaVersion === schemaVersion) {
    return settingsText;
  }
  if (settings.output.schemaVersion > schemaVersion) {
    throw new NewerStoreError();
  }
  const steps = migrations.slice(settings.output.schemaVersion - 1);
  const upgrade = (collection: Collection, rows: Rows) =>
    steps.reduce((older, step) => step(collection, older), rows);

  const keys = await device.getAllKeys();
  for (const key of keys.filter(each => /^(team|match):/.test(each))) {
    const rows = v.safeParse(storedRows, await device.getItem(key));
    if (rows.success) {
      const upgraded = upgrade(key as Collection, rows.output);
      await device.removeMany([digestKey(key)]);
      await device.setMany({ [key]: JSON.stringify(upgraded) });
    }
  }
  // The version moves last, once everything else has.
  const text = JSON.stringify({
    ...upgrade('settings', settings.output),
    schemaVersion,
  });
  await device.setMany({ settings: text });
  return text;
}

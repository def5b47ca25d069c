import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { MemoryDevice, memoryRepository } from './memoryRepository';

/** A device that holds these records, written as the app writes them. */
export async function deviceWith({ settings, teams = [], matches = [] } = {}) {
  const device = new MemoryDevice();
  const repository = memoryRepository(device);
  await Promise.all([
    settings &&
      repository.save('settings', { ...DEFAULT_SETTINGS, ...settings }),
    ...teams.map(record => repository.save(`team:${record.team.id}`, record)),
    ...matches.map(record =>
      repository.save(`match:${record.match.id}`, record),
    ),
  ]);
  return device;
}

/** Every team and match on the device, as the app finds them after a restart. */
export async function dataOn(device) {
  const repository = memoryRepository(device);
  const all = async kind =>
    Promise.all(
      (await repository.list(kind)).map(id => repository.load(`${kind}:${id}`)),
    );
  return { teams: await all('team'), matches: await all('match') };
}

/** The backup that a device with these records exports, as another device parses it. */
export async function backupWith(data) {
  const { files } = await memoryRepository(await deviceWith(data)).exportAll();
  return JSON.parse(JSON.stringify(files[0]));
}

export const copyOf = ({ values }) =>
  Object.assign(new MemoryDevice(), { values: new Map(values) });

/** The teams and matches in Recently deleted. */
export async function deletedOn(device) {
  const repository = memoryRepository(device);
  const keys = await repository.list('deleted');
  return Promise.all(keys.map(key => repository.load(`deleted:${key}`)));
}

/** Imports with this choice, and returns what the coach was shown beside the result. */
export async function importInto(device, file, choice) {
  let preview;
  const imported = await memoryRepository(device).importAll(file, {
    choose: async shown => (preview = shown) && choice,
  });
  return { ...imported, preview };
}

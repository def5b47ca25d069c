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

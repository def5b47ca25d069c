import { showError } from '../../design-system';
import { pickFile } from '../../platform/picker';

// Each shows its own questions, progress and messages. Their code loads when first used.

/** Call it straight from a tap: a browser opens its picker for nothing else. */
export async function importFile() {
  try {
    const picked = await pickFile();
    if (picked) {
      await (await import('./importing')).importPicked(picked);
    }
  } catch {
    showError('Could not import. Restart Rombo and try again.');
  }
}

const EXPORT_FAILED =
  'Could not export. Check that the device has free space, and try again.';

export async function exportTeam(teamId: string) {
  try {
    await (await import('./exporting')).shareTeam(teamId);
  } catch {
    showError(EXPORT_FAILED);
  }
}

export async function exportAllData() {
  try {
    await (await import('./exporting')).shareBackup();
  } catch {
    showError(EXPORT_FAILED);
  }
}

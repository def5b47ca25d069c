import { pickFile } from '../../platform/picker';

export async function importFile() {
  await pickFile();
}

export async function exportTeam(_teamId: string) {}

export async function exportAllData() {}

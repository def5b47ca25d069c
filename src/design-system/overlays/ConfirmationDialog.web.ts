import { onDemand } from '../primitives/onDemand.web';

export const ConfirmationDialog = onDemand(
  async () => (await import('./ConfirmationDialog.tsx')).ConfirmationDialog,
);

import { onDemand } from '../../design-system/primitives/onDemand.web';

export const EditDetailsModal = onDemand(
  async () => (await import('./EditDetailsModal.tsx')).EditDetailsModal,
);

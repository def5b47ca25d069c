import { onDemand } from '../../design-system/primitives/onDemand.web';

export const GuestModal = onDemand(
  async () => (await import('./GuestModal.tsx')).GuestModal,
);

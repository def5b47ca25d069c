import { onDemand } from '../../design-system/primitives/onDemand.web';

export const PlayerEditor = onDemand(
  async () => (await import('./index.tsx')).PlayerEditor,
);

import { onDemand } from '../../design-system/primitives/onDemand.web';

export const Shootout = onDemand(
  async () => (await import('./index.tsx')).Shootout,
);

import { onDemand } from '../../design-system/primitives/onDemand.web';

export const Crashed = onDemand(
  async () => (await import('./Crashed.tsx')).Crashed,
);

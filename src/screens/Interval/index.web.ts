import { onDemand } from '../../design-system/primitives/onDemand.web';

export const Interval = onDemand(
  async () => (await import('./index.tsx')).Interval,
);

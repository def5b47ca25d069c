import { onDemand } from '../../design-system/primitives/onDemand.web';

export const EnterResult = onDemand(
  async () => (await import('./index.tsx')).EnterResult,
);

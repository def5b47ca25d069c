import { onDemand } from '../../design-system/primitives/onDemand.web';

export const MatchSetup = onDemand(
  async () => (await import('./index.tsx')).MatchSetup,
);

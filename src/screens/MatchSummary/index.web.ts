import { onDemand } from '../../design-system/primitives/onDemand.web';

export const MatchSummary = onDemand(
  async () => (await import('./index.tsx')).MatchSummary,
);

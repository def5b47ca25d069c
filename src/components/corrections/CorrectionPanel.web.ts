import { onDemand } from '../../design-system/primitives/onDemand.web';

export const CorrectionPanel = onDemand(
  async () => (await import('./CorrectionPanel.tsx')).CorrectionPanel,
);

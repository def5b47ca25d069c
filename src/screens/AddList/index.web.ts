import { onDemand } from '../../design-system/primitives/onDemand.web';

export const AddList = onDemand(
  async () => (await import('./index.tsx')).AddList,
);

import { onDemand } from '../../design-system/primitives/onDemand.web';

export const TeamEditor = onDemand(
  async () => (await import('./index.tsx')).TeamEditor,
);

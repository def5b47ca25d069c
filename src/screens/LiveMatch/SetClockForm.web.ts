import { onDemand } from '../../design-system/primitives/onDemand.web';

export const SetClockForm = onDemand(
  async () => (await import('./SetClockForm.tsx')).SetClockForm,
);

import { onDemand } from '../design-system/primitives/onDemand.web';

export const Tabs = onDemand(async () => (await import('./Tabs.tsx')).Tabs);

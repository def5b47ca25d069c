import { deferred } from '../../design-system';

/** Adds, edits and removes a match's guests, and brings in late squad players. */
export const GuestModal = deferred(
  async () => (await import('./GuestForms')).GuestForms,
);

/** Forms and imported files keep to the same limits. */
export const LIMITS = {
  fileBytes: 100 * 1024 * 1024,
  /** One team or match. Some Android phones cannot read back a value over 1 MB. */
  storedBytes: 900 * 1024,
  listBytes: 1024 * 1024,
  squad: 99,
  events: 2000,
  /** In a shoot-out. */
  kicksEach: 99,
  name: 80,
  notes: 2000,
  shirtNumber: 99,
  journal: 50,
} as const;

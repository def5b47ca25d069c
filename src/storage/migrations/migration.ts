/** The settings, a team or a match, parsed but not yet checked. */
export type StoredRows = Record<string, unknown>;

export type Migration = (rows: StoredRows) => StoredRows;

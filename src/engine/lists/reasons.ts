/** Why a list cannot be read. */
export type ListReason =
  | { code: 'listTooLarge'; limitMb: number }
  | { code: 'listTooLong'; limit: number }
  | { code: 'listNotUtf8' }
  | { code: 'listUnreadable' }
  | { code: 'otherSpreadsheet' }
  | { code: 'listEmpty' }
  | { code: 'noRoomForList'; room: number; limit: number };

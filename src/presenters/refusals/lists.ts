import { plural, t } from '@lingui/core/macro';
import type { ListReason } from '../../engine/lists/reasons';
import type { Sentences } from '../../i18n/phrases';

export const LIST_REFUSALS: Sentences<ListReason> = {
  listTooLarge: ({ limitMb }) =>
    t`That list is over ${limitMb} MB. Copy just the players’ rows, and paste them here.`,
  listTooLong: ({ limit }) =>
    t`That list is too long: a squad holds at most ${limit} players. Add one team at a time.`,
  listNotUtf8: () =>
    t`That file is not UTF-8 text, so its accents would be misread. Save it as “CSV UTF-8” or .xlsx.`,
  listUnreadable: () =>
    t`That file could not be opened. Save it to this device, and try again.`,
  otherSpreadsheet: () =>
    t`That file is not an .xlsx workbook, or is locked or damaged. Save it as .xlsx without a password, or as “CSV UTF-8”.`,
  listEmpty: () => t`That file has nothing in it.`,
  noRoomForList: ({ room, limit }) =>
    plural(room, {
      one: `A squad holds at most ${limit} players, so there is room for only # more.`,
      other: `A squad holds at most ${limit} players, so there is room for only # more.`,
    }),
};

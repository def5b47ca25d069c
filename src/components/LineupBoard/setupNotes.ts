import { t } from '@lingui/core/macro';

/** What setup knows about a squad player from outside the match. */
export type SetupNote = {
  /** Why they should not play. It greys them. */
  reasonOut?: string;
  /** Whole minutes in the team's earlier matches of the day. */
  minutesToday?: number;
};

/** By the person's id in the match. */
export type SetupNotes = ReadonlyMap<string, SetupNote>;

export const noteInWords = ({ reasonOut, minutesToday }: SetupNote) =>
  reasonOut ?? (minutesToday !== undefined && t`${minutesToday} min today`);

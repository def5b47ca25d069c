import type { ExportedSettings } from '../../domain/exportFile';
import type { Match } from '../../domain/match';
import type { Tally } from '../match/replay';
import type { Records } from './onDevice';
import type { Skipped } from './problems';

/** What has passed every check, as records ready to be stored. */
export type Contents = Records & {
  isBackup: boolean;
  /** Undefined if the file gives no usable date. */
  exportedAt?: number;
  /** The teams that are there only so that their matches restore. */
  placeholderIds: Set<string>;
  settings?: Partial<ExportedSettings>;
  skipped: Skipped[];
  /** Matches whose events give another score than the one written: events may be missing. */
  rescored: { match: Match; written: Tally }[];
};

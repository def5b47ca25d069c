import useLatestCallback from 'use-latest-callback';
import type { MatchRecord } from '../../domain/match';
import { timesAround } from '../../engine/match/queries/stints';
import type { TimelineRow } from '../../presenters/timeline';
import { openCorrection } from './openCorrection';

/** Opens a stint for the player whom a row flags as off court, around the row's event. */
export const useFollowFlag = (record: MatchRecord) =>
  useLatestCallback(
    ({ offCourtId: personId, events: [event] }: TimelineRow) => {
      if (personId && event) {
        openCorrection(record.match.id, {
          of: 'missedStint',
          personId,
          times: timesAround(record, event),
        });
      }
    },
  );

import * as v from 'valibot';
import { matchRecordSchema } from '../../domain/match';
import { teamRecordSchema } from '../../domain/team';
import { withCaches } from '../match/commands/command';
import {
  mendEvent,
  mendMatch,
  mendMatchPlayer,
  mendPlayer,
  mendStaffMember,
  mendTeam,
} from './mend';
import type { Fields } from './rows';

const mended = (mend: (row: Fields) => Fields, owner: Fields) =>
  v.pipe(
    v.looseObject({}),
    v.transform(row => ({ ...mend(row), ...owner })),
  );

/** Reads the team stored under this id, settling what an import would. */
export const mendedTeam = (id: string) =>
  v.pipe(
    v.looseObject({
      team: mended(mendTeam, { id }),
      staff: v.array(mended(mendStaffMember, { teamId: id })),
      players: v.array(mended(mendPlayer, { teamId: id })),
    }),
    v.transform((rows): unknown => rows),
    teamRecordSchema,
  );

/** Reads the match stored under this id, settling what an import would. */
export const mendedMatch = (id: string) =>
  v.pipe(
    v.looseObject({
      match: mended(mendMatch, { id }),
      players: v.array(mended(mendMatchPlayer, { matchId: id })),
      events: v.array(mended(mendEvent, { matchId: id })),
    }),
    v.transform((rows): unknown => ({ ...rows, slots: [] })),
    matchRecordSchema,
    v.transform(withCaches),
  );

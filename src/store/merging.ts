import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import noop from 'lodash/noop';
import type { MatchRecord } from '../domain/match';
import type { TeamRecord } from '../domain/team';
import { differencesIn } from '../engine/files/differences';
import { mergedTeam } from '../engine/merging/mergedTeam';
import {
  hasSignedFrom,
  isPlayedBy,
  matchesToMove,
  movedMatch,
  withSigningsMoved,
  type Move,
} from '../engine/merging/moves';
import type { Pairs } from '../engine/merging/pairing';
import { accept, refuse } from '../engine/outcome';
import { keepCopies } from '../storage/recentlyDeleted';
import { RECORDS_PER_STEP } from '../storage/records';
import { matchRecord, saveMatch } from './matches';
import { areChangesSaved, repository } from './persistence';
import { removeForGood } from './recentlyDeleted';
import { wholeHistory } from './teamDeletion';
import { removeTeam, saveChange, useTeams } from './teams';

export type MergeOrder = {
  staying: TeamRecord;
  going: TeamRecord;
  pairs: Pairs;
};

/** As they stand, so that a running clock runs on. Rejects if one cannot be read. */
async function readMatchesFor(move: Move) {
  const records: MatchRecord[] = [];
  const ids = matchesToMove(await wholeHistory(), move);
  for (const some of chunk(ids, RECORDS_PER_STEP)) {
    const found = await Promise.all(
      some.map(id => matchRecord(id) ?? repository().load(`match:${id}`)),
    );
    records.push(...found.filter(record => record !== undefined));
  }
  return records;
}

/** Puts in Recently deleted what it would take to undo the merge. Says whether there was room. */
async function keepAsTheyWere(
  merged: TeamRecord,
  move: Move,
  matches: MatchRecord[],
) {
  const { teams } = useTeams.getState();
  const [staying, going] = [move.intoId, move.teamId].map(id => teams.get(id));
  const changes =
    staying && differencesIn({ ours: staying, theirs: merged }).length > 0;
  const copies = [
    keepCopies(repository(), 'replaced', changes ? [staying] : []),
    keepCopies(
      repository(),
      'deleted',
      compact([
        going,
        ...matches.filter(({ match }) => isPlayedBy(match, move.teamId)),
      ]),
    ),
  ];
  try {
    await Promise.all(copies.map(({ written }) => written));
    return true;
  } catch {
    await removeForGood(copies.flatMap(({ keys }) => keys));
    return false;
  }
}

/**
 * The team that stays is saved first, then the matches, and the other team goes last.
 * Wherever that stops, every match has its team and players, and running it again finishes it.
 */
export async function mergeTeams(
  { staying, going, pairs }: MergeOrder,
  onProgress: (share: number) => Promise<void>,
) {
  const merged = mergedTeam(staying, going, pairs);
  if (!merged.ok) {
    return merged;
  }
  const { record, move } = merged.value;
  await onProgress(0);
  const { teams } = useTeams.getState();
  const matches = await readMatchesFor(move).catch(noop);
  if (!matches || !(await keepAsTheyWere(record, move, matches))) {
    return refuse({ code: 'mergeNotStarted' });
  }
  const saved = saveChange(record, accept);
  [...teams.values()]
    .filter(({ team }) => team.id !== move.intoId && team.id !== move.teamId)
    .filter(other => hasSignedFrom(other, move))
    .forEach(other => saveChange(withSigningsMoved(other, move), accept));
  const steps = [
    ...chunk(matches, RECORDS_PER_STEP).map(
      some => () => some.forEach(each => saveMatch(movedMatch(each, move))),
    ),
    () => removeTeam(move.teamId),
  ];
  for (const [index, step] of steps.entries()) {
    if (!(await areChangesSaved())) {
      return refuse({ code: 'mergeCutOff' });
    }
    await onProgress(index / steps.length);
    step();
  }
  return saved;
}

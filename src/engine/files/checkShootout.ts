import { LIMITS } from '../../domain/limits';
import type { Match, MatchRecord } from '../../domain/match';
import { phaseOf } from '../match/queries/reading';
import { standingOf } from '../shootout/standing';
import { fault, type FileRow } from './rows';

/** Refuses a shoot-out that could not have been taken in this match. */
export function checkShootout(row: FileRow<Match>, record: MatchRecord) {
  const { shootout, untimed } = record.match;
  if (!shootout) {
    return;
  }
  const { taken, winner } = standingOf(shootout);
  if (!['shootout', 'finished'].includes(phaseOf(record))) {
    throw fault(row, 'shootout', { code: 'shootoutInPlay' });
  }
  if ((shootout.totals || untimed) && !(shootout.totals && winner)) {
    throw fault(row, 'shootout.totals', { code: 'noWinner' });
  }
  const counted = Math.min(taken.length, 2 * LIMITS.kicksEach);
  if (counted < shootout.kicks.length) {
    throw fault(row, 'shootout.kicks', {
      code: 'strayKick',
      kick: counted + 1,
    });
  }
  for (const { index, side, playerId } of taken) {
    const isOurs =
      side === 'for' && record.players.some(({ id }) => id === playerId);
    if (playerId && !isOurs) {
      throw fault(row, 'shootout.kicks', { code: 'badTaker', kick: index + 1 });
    }
  }
}

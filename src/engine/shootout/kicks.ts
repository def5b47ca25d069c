import compact from 'lodash/compact';
import type { Action } from '../../domain/actions';
import { LIMITS } from '../../domain/limits';
import type { MatchRecord } from '../../domain/match';
import { NO_KICKS_YET, type Kick, type Shootout } from '../../domain/shootout';
import { commit, type Command } from '../match/commands/command';
import { refusalIfSentOff } from '../match/commands/recording';
import { phaseOf } from '../match/queries/reading';
import type { Tally } from '../match/replay';
import { refuse, type Outcome } from '../outcome';
import { standingOf, type Turn } from './standing';

const NO_SHOOTOUT = refuse({ code: 'noShootout' });

const inShootout =
  (
    change: (shootout: Shootout, record: MatchRecord) => Outcome<MatchRecord>,
  ): Command =>
  record =>
    record.match.shootout && phaseOf(record) === 'shootout'
      ? change(record.match.shootout, record)
      : NO_SHOOTOUT;

/** Refuses a change after which some kicks would never have been taken. */
function keep(record: MatchRecord, shootout: Shootout, action: Action) {
  const counted = standingOf(shootout).taken.length;
  return counted < shootout.kicks.length
    ? refuse({ code: 'decidedEarlier', kick: counted })
    : commit(record, { match: { ...record.match, shootout } }, action);
}

/** Only our kicks have a taker. */
const kickIn = ({ side }: Turn, { scored, playerId }: Kick): Kick =>
  side === 'for' && playerId ? { scored, playerId } : { scored };

const refusalOfTaker = (record: MatchRecord, { playerId }: Kick) =>
  playerId && !record.players.some(({ id }) => id === playerId)
    ? refuse({ code: 'personGone' })
    : refusalIfSentOff(record, compact([playerId]));

/** Sets who kicks first and how many each. Kicks that change sides with it lose their takers. */
export const setOrder = ({
  first,
  kicksEach,
}: Required<Pick<Shootout, 'first' | 'kicksEach'>>) =>
  inShootout((shootout, record) => {
    const kicks =
      first === shootout.first
        ? shootout.kicks
        : shootout.kicks.map(({ scored }) => ({ scored }));
    return keep(record, { first, kicksEach, kicks }, { code: 'kickOrder' });
  });

export const takeKick = (entered: Kick) =>
  inShootout((shootout, record) => {
    const { next, winner } = standingOf(shootout);
    if (!next) {
      return refuse({ code: winner ? 'shootoutDecided' : 'orderUnknown' });
    }
    if (next.round > LIMITS.kicksEach) {
      return refuse({ code: 'tooManyKicks', limit: LIMITS.kicksEach });
    }
    const kick = kickIn(next, entered);
    const kicks = [...shootout.kicks, kick];
    return (
      refusalOfTaker(record, kick) ??
      keep(record, { ...shootout, kicks }, { code: 'kick' })
    );
  });

export const correctKick = (index: number, entered: Kick) =>
  inShootout((shootout, record) => {
    const was = standingOf(shootout).taken[index];
    if (!was) {
      return refuse({ code: 'kickGone' });
    }
    const kick = kickIn(was, entered);
    const kicks = shootout.kicks.map((old, at) => (at === index ? kick : old));
    const isSameTaker = kick.playerId === was.playerId;
    return (
      (isSameTaker ? undefined : refusalOfTaker(record, kick)) ??
      keep(record, { ...shootout, kicks }, { code: 'edit' })
    );
  });

/** Any other kick would pass those after it to the wrong side. */
export const deleteLastKick = inShootout((shootout, record) =>
  shootout.kicks.length > 0
    ? keep(
        record,
        { ...shootout, kicks: shootout.kicks.slice(0, -1) },
        { code: 'deletion' },
      )
    : refuse({ code: 'kickGone' }),
);

/** The outcome alone, in place of any kicks: in a shoot-out, or on a finished match. */
export const typeTotals =
  (totals: Tally): Command =>
  record => {
    if (!['shootout', 'finished'].includes(phaseOf(record))) {
      return NO_SHOOTOUT;
    }
    return totals.for === totals.against
      ? refuse({ code: 'levelTotals' })
      : keep(record, { ...NO_KICKS_YET, totals }, { code: 'totals' });
  };

import sortBy from 'lodash/sortBy';
import type { Action } from '../../../domain/actions';
import type { MatchRecord } from '../../../domain/match';
import type { Moment } from '../../../domain/time';
import { accept, refuse, type Outcome } from '../../outcome';
import { createEvents, type Happening } from '../events';
import {
  changesBetween,
  emptySlots,
  exchange,
  onCourt,
  slotOf,
  withStarters,
  type Lineup,
  type Place,
} from '../lineup';
import { momentOfEntry, phaseOf } from '../queries/reading';
import { replay } from '../replay';
import { NOT_IN_PLAY } from './clock';
import { withCaches, type Command } from './command';
import { withKeeperMarked } from './flyingGoalkeeper';
import { refusalIfSentOff } from './recording';
import { reviseEvents } from './revise';

function actionOf(changes: Happening[]): Action {
  const substitutions = changes.filter(({ type }) => type === 'sub').length;
  return substitutions > 1
    ? { code: 'lineChange' }
    : { code: 'entered', type: substitutions === 1 ? 'sub' : 'swap' };
}

/** Puts a line-up on court as one action: in setup, during play or at the interval. */
export const changeLineup =
  (lineup: Lineup, at?: Moment): Command =>
  (record, context) => {
    const phase = phaseOf(record);
    if (phase === 'setup') {
      const players = withStarters(record.players, lineup);
      return accept(withCaches({ ...record, players }));
    }
    if (phase === 'finished' || phase === 'shootout') {
      return NOT_IN_PLAY;
    }
    const changes = changesBetween(replay(record).lineup, lineup);
    if (changes.length === 0) {
      return accept(record);
    }
    const { id, currentPeriod } = record.match;
    const moment =
      phase === 'interval'
        ? { period: currentPeriod + 1, clockMs: 0 }
        : momentOfEntry(record, at, context.now);
    const created = createEvents(id, moment, changes, context);
    const change =
      lineup.GK === replay(record).lineup.GK
        ? created
        : withKeeperMarked(record, created);
    return (
      refusalIfSentOff(record, onCourt(lineup)) ??
      reviseEvents(
        record,
        [...record.events, ...change],
        actionOf(changes),
        context,
      )
    );
  };

/** A drag, or a pair of taps, from one place to another. */
export const movePlayer =
  (from: Place, to: Place, at?: Moment): Command =>
  (record, context) =>
    changeLineup(exchange(replay(record).lineup, from, to), at)(
      record,
      context,
    );

/**
 * The line-up after several players go off and others come on. A goalkeeper
 * takes an open goal; the rest pair up in the order in which they were picked.
 */
export function planChanges(
  record: MatchRecord,
  off: string[],
  on: string[],
): Outcome<Lineup> {
  const { lineup } = replay(record);
  const open = [
    ...off.flatMap(id => slotOf(lineup, id) ?? []),
    ...emptySlots(lineup),
  ];
  if (on.length > open.length) {
    return refuse({ code: 'tooFewComeOff', missing: on.length - open.length });
  }
  const keeper = record.players.find(
    ({ id, position }) => on.includes(id) && position === 'GK',
  )?.id;
  const goalFirst = keeper !== undefined && open.includes('GK');
  const slots = sortBy(open, slot => !(goalFirst && slot === 'GK'));
  const incoming = sortBy(on, id => !(goalFirst && id === keeper));
  return accept({
    ...lineup,
    ...Object.fromEntries(slots.map((slot, index) => [slot, incoming[index]])),
  });
}

import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import { isChange } from '../../../domain/eventKinds';
import { SLOTS, type MatchRecord } from '../../../domain/match';
import { SECOND } from '../../../domain/time';
import { identified, isSamePerson } from '../../guests/identity';
import type { Lineup } from '../lineup';
import { replay, type Spell } from '../replay';
import { spanMs } from '../replay/figures';
import { timePlayedMs } from './reading';

const OUTFIELD = SLOTS.filter(slot => slot !== 'GK');

/** A line changed one player at a time passes through fours that were never meant. */
const PASSING_MS = 15 * SECOND;

/** Four outfield players who have been on court together. */
export type Four = {
  /** The slots that they last had. */
  lineup: Lineup;
  togetherMs: number;
  plusMinus: number;
  fromLastMatch: boolean;
};

const keyOf = (lineup: Lineup) =>
  OUTFIELD.map(slot => lineup[slot])
    .sort()
    .join();

/** By the start of a period, or by a line change. */
const wasSetAtOnce = (spell?: Spell) =>
  spell !== undefined &&
  (!spell.cause || (isChange(spell.cause) && Boolean(spell.cause.groupId)));

function foursIn(record: MatchRecord, now: number, fromLastMatch: boolean) {
  const { spells } = replay(record);
  const playedMs = timePlayedMs(record, now);
  const fours = new Map<string, Four>();
  const meant = new Set<Four>();
  spells.forEach((spell, index) => {
    const { lineup } = spell;
    const key = keyOf(lineup);
    const four = fours.get(key) ?? {
      lineup,
      togetherMs: 0,
      plusMinus: 0,
      fromLastMatch,
    };
    const lengthMs = spanMs(spell, playedMs);
    four.lineup = lineup;
    four.togetherMs += lengthMs;
    four.plusMinus += spell.plusMinus;
    fours.set(key, four);
    if (
      lengthMs >= PASSING_MS ||
      wasSetAtOnce(spell) ||
      wasSetAtOnce(spells[index + 1])
    ) {
      meant.add(four);
    }
  });
  return orderBy([...meant], 'togetherMs', 'desc');
}

function foursCarriedOver(from: MatchRecord, to: MatchRecord, now: number) {
  const todays = identified(to.players);
  const ids = new Map<string | undefined, string | undefined>(
    identified(from.players).map(then => [
      then.id,
      todays.find(today => isSamePerson(then, today))?.id,
    ]),
  );
  return foursIn(from, now, true).map(four => ({
    ...four,
    lineup: Object.fromEntries(
      OUTFIELD.map(slot => [slot, ids.get(four.lineup[slot])]),
    ),
  }));
}

/** The fours that can be sent on now: this match's, then the last one's, most used first. */
export function offeredFours(
  record: MatchRecord,
  lastMatch: MatchRecord | undefined,
  now: number,
): Four[] {
  const { lineup, sentOff } = replay(record);
  const onCourtKey = keyOf(lineup);
  const canGoOn = (four: Four) => {
    const free = OUTFIELD.map(slot => four.lineup[slot]).filter(
      id => id && id !== lineup.GK && !sentOff.includes(id),
    );
    return (
      new Set(free).size === OUTFIELD.length &&
      keyOf(four.lineup) !== onCourtKey
    );
  };
  const known = [
    ...foursIn(record, now, false),
    ...(lastMatch ? foursCarriedOver(lastMatch, record, now) : []),
  ];
  return uniqBy(known.filter(canGoOn), four => keyOf(four.lineup)).map(
    four => ({
      ...four,
      lineup: pick(four.lineup, OUTFIELD),
    }),
  );
}

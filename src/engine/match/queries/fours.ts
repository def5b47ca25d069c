import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { isChange } from '../../../domain/eventKinds';
import { SLOTS, type MatchRecord } from '../../../domain/match';
import { SECOND } from '../../../domain/time';
import { identified, isSamePerson } from '../../guests/identity';
import { onCourt, type Lineup } from '../lineup';
import { replay, type Spell, type Tally } from '../replay';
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

/** A four's time together in one match, and the goals each way in that time. */
export type PlayedFour = Pick<Four, 'lineup' | 'togetherMs'> & {
  personIds: string[];
  goals: Tally;
  /** False for one that a line change only passed through. */
  wasMeant: boolean;
};

/** Every full four that has been on court, most used first. `now` matters only while the clock runs. */
export function foursOf(record: MatchRecord, now = 0): PlayedFour[] {
  const { spells } = replay(record);
  const playedMs = timePlayedMs(record, now);
  const outings = spells.map((spell, index) => {
    const lengthMs = spanMs(spell, playedMs);
    const wasMeant =
      lengthMs >= PASSING_MS ||
      wasSetAtOnce(spell) ||
      wasSetAtOnce(spells[index + 1]);
    return { lineup: spell.lineup, goals: spell.goals, lengthMs, wasMeant };
  });
  const fours = Object.values(groupBy(outings, each => keyOf(each.lineup))).map(
    own => {
      const lineup = pick(own.at(-1)!.lineup, OUTFIELD);
      return {
        lineup,
        personIds: onCourt(lineup),
        togetherMs: sumBy(own, 'lengthMs'),
        goals: {
          for: sumBy(own, ({ goals }) => goals.for),
          against: sumBy(own, ({ goals }) => goals.against),
        },
        wasMeant: own.some(({ wasMeant }) => wasMeant),
      };
    },
  );
  return orderBy(
    fours.filter(({ personIds }) => personIds.length === OUTFIELD.length),
    'togetherMs',
    'desc',
  );
}

/** The fours that a report lists: those that had a goal either way, or time that was meant. */
export const reportedFours = (record: MatchRecord) =>
  foursOf(record).filter(
    ({ goals, togetherMs, wasMeant }) =>
      goals.for + goals.against > 0 || (wasMeant && togetherMs > 0),
  );

const foursIn = (record: MatchRecord, now: number, fromLastMatch: boolean) =>
  foursOf(record, now)
    .filter(({ wasMeant }) => wasMeant)
    .map(({ lineup, togetherMs, goals }): Four => ({
      lineup,
      togetherMs,
      plusMinus: goals.for - goals.against,
      fromLastMatch,
    }));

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
  return uniqBy(known.filter(canGoOn), four => keyOf(four.lineup));
}

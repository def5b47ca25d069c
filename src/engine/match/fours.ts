import orderBy from 'lodash/orderBy';
import { SLOTS, type MatchPlayer, type MatchRecord } from '../../domain/match';
import { foldText } from '../text';
import { spanMs } from './figures';
import { onCourt, type Lineup } from './lineup';
import { storedName } from './people';
import { timePlayedMs } from './reading';
import { replay, type Spell } from './replay';
import { SECOND } from './time';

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

const outfieldOf = (lineup: Lineup): Lineup =>
  Object.fromEntries(OUTFIELD.map(slot => [slot, lineup[slot]]));

const keyOf = (lineup: Lineup) => onCourt(outfieldOf(lineup)).sort().join();

const wasSetAtOnce = (spell?: Spell) =>
  spell !== undefined && (!spell.cause || Boolean(spell.cause.groupId));

function foursIn(record: MatchRecord, now: number, fromLastMatch: boolean) {
  const { spells } = replay(record);
  const playedMs = timePlayedMs(record, now);
  const fours = new Map<string, Four & { meant: boolean }>();
  spells.forEach((spell, index) => {
    const key = keyOf(spell.lineup);
    const known = fours.get(key);
    const lengthMs = spanMs(spell, playedMs);
    fours.set(key, {
      lineup: outfieldOf(spell.lineup),
      togetherMs: (known?.togetherMs ?? 0) + lengthMs,
      plusMinus: (known?.plusMinus ?? 0) + spell.plusMinus,
      fromLastMatch,
      meant:
        known?.meant ||
        lengthMs >= PASSING_MS ||
        wasSetAtOnce(spell) ||
        wasSetAtOnce(spells[index + 1]),
    });
  });
  const meant = [...fours.values()].filter(four => four.meant);
  return orderBy(meant, 'togetherMs', 'desc');
}

/** The same in two matches for a squad player, or for a guest who was added again. */
const identityOf = (player: MatchPlayer) =>
  player.playerId ?? `${foldText(storedName(player))}#${player.number}`;

function foursCarriedOver(from: MatchRecord, to: MatchRecord, now: number) {
  const todays = new Map(to.players.map(each => [identityOf(each), each.id]));
  const ids = new Map<string | undefined, string | undefined>(
    from.players.map(each => [each.id, todays.get(identityOf(each))]),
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
  const seen = new Set([keyOf(lineup)]);
  return [
    ...foursIn(record, now, false),
    ...(lastMatch ? foursCarriedOver(lastMatch, record, now) : []),
  ].filter(four => {
    const key = keyOf(four.lineup);
    const free = onCourt(four.lineup).filter(
      id => id !== lineup.GK && !sentOff.includes(id),
    );
    return (
      new Set(free).size === OUTFIELD.length && !seen.has(key) && seen.add(key)
    );
  });
}

import { addsFoul, isCard, isChange, sideOf } from '../../../domain/eventKinds';
import type { MatchEvent } from '../../../domain/match';
import { opponentKey, peopleIn } from '../events';
import { onCourt, slotOf } from '../lineup';
import { endShortHanded } from './gaps';
import type { Obstacle } from './obstacle';
import {
  cardsOfOpponent,
  endLongestAbsence,
  showCardToOpponent,
} from './opposition';
import { sendOff, substitute, swap } from './placement';
import { situationsOf } from './situations';
import { figuresOf, type PeriodFigures, type Replay } from './state';

function countGoal(
  state: Replay,
  period: PeriodFigures,
  event: MatchEvent,
  playedMs: number,
) {
  const side = sideOf(event);
  const situations = situationsOf(state, state.opposition, playedMs);
  state.score = { ...state.score, [side]: state.score[side] + 1 };
  for (const goals of [
    period.goals,
    ...state.spells.slice(-1).map(spell => spell.goals),
    ...situations.map(situation => state.unevenGoals[situation]),
  ]) {
    goals[side] += 1;
  }
  for (const id of onCourt(state.lineup)) {
    figuresOf(state, id).plusMinus += side === 'for' ? 1 : -1;
  }
  // Only a goal by the side with more players gives the other one back.
  if (side === 'for' && situations.includes('up')) {
    endLongestAbsence(state.opposition, playedMs);
  } else if (side === 'against' && situations.includes('short')) {
    endShortHanded(state.gaps, playedMs);
  }
}

function creditGoal(state: Replay, event: MatchEvent) {
  figuresOf(state, event.secondPlayerId).assists += 1;
  if (event.playerId) {
    figuresOf(state, event.playerId).goals += 1;
  } else {
    state[event.ownGoal ? 'ownGoals' : 'unknownGoals'] += 1;
  }
}

function showCard(
  state: Replay,
  { type, playerId }: MatchEvent,
  playedMs: number,
): Obstacle | undefined {
  if (!playerId || state.sentOff.includes(playerId)) {
    return { reason: playerId ? 'sentOff' : 'nobody', personId: playerId };
  }
  figuresOf(state, playerId)[type === 'red' ? 'reds' : 'yellows'] += 1;
  if (type === 'red') {
    sendOff(state, playerId, playedMs);
  }
  return undefined;
}

function applyEvent(
  state: Replay,
  period: PeriodFigures,
  event: MatchEvent,
  playedMs: number,
): Obstacle | undefined {
  switch (event.type) {
    case 'sub':
      return substitute(state, event, playedMs);
    case 'swap':
      return swap(state, event);
    case 'yellow':
    case 'red':
      return showCard(state, event, playedMs);
    case 'oppYellow':
    case 'oppRed':
      return showCardToOpponent(state.opposition, event, playedMs);
    case 'goal':
      countGoal(state, period, event, playedMs);
      creditGoal(state, event);
      break;
    case 'oppGoal':
      countGoal(state, period, event, playedMs);
      break;
    case 'save':
      figuresOf(state, event.playerId).saves += 1;
      break;
    case 'timeout':
    case 'oppTimeout':
      period.timeouts[sideOf(event)] += 1;
      break;
    case 'foul':
    case 'oppFoul':
    case 'periodStart':
    case 'periodEnd':
      break;
    default:
      event.type satisfies never;
  }
  return undefined;
}

/** Returns the side's count towards free kicks. */
function countFoul(state: Replay, period: PeriodFigures, event: MatchEvent) {
  const side = sideOf(event);
  if (side === 'for') {
    figuresOf(state, event.playerId).fouls += 1;
  }
  period.fouls[side] += 1;
  period.teamFouls[side] += 1;
  return period.teamFouls[side];
}

const cardsOfOffender = (state: Replay, card: MatchEvent) =>
  sideOf(card) === 'for'
    ? figuresOf(state, card.playerId)
    : cardsOfOpponent(state.opposition, opponentKey(card));

/** Moves the players and the counts on by one event, and notes its entry. */
export function countEvent(
  state: Replay,
  period: PeriodFigures,
  event: MatchEvent,
  playedMs: number,
) {
  const { lineup } = state;
  const obstacle = applyEvent(state, period, event, playedMs);
  if (state.lineup.GK !== lineup.GK) {
    state.isFlying = Boolean(state.lineup.GK && event.flying);
  }
  const isFoul = !obstacle && addsFoul(event);
  // A card can be shown on the bench; anything else is done on court.
  const doers = isChange(event) || isCard(event) ? [] : peopleIn(event);
  for (const id of doers) {
    figuresOf(state, id).appeared = true;
  }
  state.entries.push({
    event,
    playedMs,
    lineup,
    score: state.score,
    teamFouls: isFoul ? countFoul(state, period, event) : undefined,
    offCourt: doers.filter(id => !slotOf(lineup, id)),
    secondYellow:
      !obstacle && isCard(event) && cardsOfOffender(state, event).yellows > 1,
    obstacle,
  });
}

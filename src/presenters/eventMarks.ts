import type { CardColour, IconName } from '../design-system';
import type { TimelineRow } from './timeline';

type Kind = TimelineRow['kind'];

/** An icon, or the referee's cards. */
const MARKS: Record<Kind, IconName | CardColour[]> = {
  goal: 'goal',
  oppGoal: 'goal',
  foul: 'foul',
  oppFoul: 'foul',
  save: 'save',
  timeout: 'timeout',
  oppTimeout: 'timeout',
  sub: 'sub',
  swap: 'swap',
  periodEnd: [],
  yellow: ['yellow'],
  red: ['red'],
  oppYellow: ['yellow'],
  oppRed: ['red'],
  secondYellow: ['yellow', 'red'],
};

export function iconShown(kind: Kind) {
  const mark = MARKS[kind];
  return Array.isArray(mark) ? undefined : mark;
}

export function cardsShown(kind: Kind) {
  const mark = MARKS[kind];
  return Array.isArray(mark) ? mark : [];
}

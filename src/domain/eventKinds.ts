export const SIDES = ['for', 'against'] as const;

export type Side = (typeof SIDES)[number];

type Naming = 'required' | 'optional';

type Card = 'yellow' | 'red';

type EventKind = (
  | {
      family: 'goal' | 'foul' | 'save' | 'timeout' | 'change' | 'marker';
      card?: never;
    }
  | { family: 'card'; card: Card }
) & {
  /** Whose event it is. */
  side: Side;
  /** Which of our people it names: `playerId`, then `secondPlayerId`. */
  people: readonly [Naming?, Naming?];
  /** Whether it adds to its side's fouls. `ifCounted` follows the event's `countsAsFoul`. */
  foul: 'always' | 'ifCounted' | 'never';
};

// prettier-ignore
const EVENT_KINDS = {
  goal:        { family: 'goal',    side: 'for',     foul: 'never',     people: ['optional', 'optional'] },
  oppGoal:     { family: 'goal',    side: 'against', foul: 'never',     people: [] },
  foul:        { family: 'foul',    side: 'for',     foul: 'always',    people: ['optional'] },
  oppFoul:     { family: 'foul',    side: 'against', foul: 'always',    people: [] },
  yellow:      { family: 'card',    side: 'for',     foul: 'ifCounted', people: ['required'], card: 'yellow' },
  oppYellow:   { family: 'card',    side: 'against', foul: 'ifCounted', people: [], card: 'yellow' },
  red:         { family: 'card',    side: 'for',     foul: 'ifCounted', people: ['required'], card: 'red' },
  oppRed:      { family: 'card',    side: 'against', foul: 'ifCounted', people: [], card: 'red' },
  save:        { family: 'save',    side: 'for',     foul: 'never',     people: ['required'] },
  timeout:     { family: 'timeout', side: 'for',     foul: 'never',     people: [] },
  oppTimeout:  { family: 'timeout', side: 'against', foul: 'never',     people: [] },
  sub:         { family: 'change',  side: 'for',     foul: 'never',     people: ['optional', 'optional'] },
  swap:        { family: 'change',  side: 'for',     foul: 'never',     people: ['required', 'optional'] },
  periodStart: { family: 'marker',  side: 'for',     foul: 'never',     people: [] },
  periodEnd:   { family: 'marker',  side: 'for',     foul: 'never',     people: [] },
} as const satisfies Record<string, EventKind>;

export type EventType = keyof typeof EVENT_KINDS;

export const EVENT_TYPES = Object.keys(EVENT_KINDS) as EventType[];

type Typed = { type: EventType };

export const kindOf = ({ type }: Typed): EventKind => EVENT_KINDS[type];

export const sideOf = (event: Typed) => kindOf(event).side;

const isIn = (family: EventKind['family']) => (event: Typed) =>
  kindOf(event).family === family;

export const isGoal = isIn('goal');
export const isCard = isIn('card');
export const isTimeout = isIn('timeout');
export const isChange = isIn('change');
export const isPeriodMarker = isIn('marker');

export const cardIn = (event: Typed) => kindOf(event).card;

export const CARD_TYPES = {
  for: { yellow: 'yellow', red: 'red' },
  against: { yellow: 'oppYellow', red: 'oppRed' },
} as const satisfies Record<Side, Record<Card, EventType>>;

/** Whether it can name one of their players. */
export const namesOpponent = (event: Typed) =>
  sideOf(event) === 'against' && (isGoal(event) || isCard(event));

export function addsFoul(event: Typed & { countsAsFoul: boolean }) {
  const { foul } = kindOf(event);
  return foul === 'always' || (foul === 'ifCounted' && event.countsAsFoul);
}

import type { Side } from '../../../domain/eventKinds';
import type { MatchEvent, MatchPlayer } from '../../../domain/match';
import type { Lineup } from '../lineup';
import { blankFigures, type PlayerFigures, type Span } from './figures';
import type { Obstacle } from './obstacle';
import { blankOpposition, type Opposition } from './opposition';
import { kickOffPlacement, type Placement } from './placement';
import type { Situation } from './situations';

export type Tally = Record<Side, number>;

export type PeriodFigures = Span & {
  period: number;
  goals: Tally;
  fouls: Tally;
  /** The count towards free kicks: the period's fouls, and in extra time those carried into it. */
  teamFouls: Tally;
  timeouts: Tally;
  /** The clock at the period's latest event. */
  lastEventMs: number;
};

/** An event with what the replay knew as it happened. */
export type Entry = {
  event: MatchEvent;
  playedMs: number;
  /** Who was on court just before it. */
  lineup: Lineup;
  score: Tally;
  /** Its side's count towards free kicks, if the event added a foul. */
  teamFouls?: number;
  /** Who was credited with it while off court. */
  offCourt: string[];
  /** Set on a second yellow, and on the red that follows from it. */
  secondYellow: boolean;
  /** Set if the event could not have happened; it then changes nothing. */
  obstacle?: Obstacle;
};

/** A stretch with one line-up. */
export type Spell = Span & {
  lineup: Lineup;
  isFlying: boolean;
  goals: Tally;
  /** The event that brought the line-up about, unless a period began with it. */
  cause?: MatchEvent;
};

export type Replay = Placement & {
  score: Tally;
  ownGoals: number;
  unknownGoals: number;
  unevenGoals: Record<Situation, Tally>;
  /** Whoever is in goal was marked as a flying goalkeeper. */
  isFlying: boolean;
  opposition: Opposition;
  /** The periods that have started. */
  periods: PeriodFigures[];
  figures: Map<string, PlayerFigures>;
  spells: Spell[];
  /** Every event but the period markers, in match order. */
  entries: Entry[];
};

export const blankTally = (): Tally => ({ for: 0, against: 0 });

export const blankPeriod = (period: number, fromMs: number): PeriodFigures => ({
  period,
  fromMs,
  goals: blankTally(),
  fouls: blankTally(),
  teamFouls: blankTally(),
  timeouts: blankTally(),
  lastEventMs: 0,
});

export const blankReplay = (players: MatchPlayer[]): Replay => ({
  ...kickOffPlacement(players),
  score: blankTally(),
  ownGoals: 0,
  unknownGoals: 0,
  unevenGoals: { flying: blankTally(), up: blankTally(), short: blankTally() },
  isFlying: false,
  opposition: blankOpposition(),
  periods: [],
  figures: new Map(players.map(({ id }) => [id, blankFigures()])),
  spells: [],
  entries: [],
});

export const figuresOf = ({ figures }: Replay, personId = '') =>
  figures.get(personId) ?? blankFigures();

/** The period being played, or the last one played. */
export const latestPeriod = ({ periods }: Replay) =>
  periods.at(-1) ?? blankPeriod(1, 0);

import sumBy from 'lodash/sumBy';

/** A stretch of time played, counted from kick-off. It has no end while it lasts. */
export type Span = { fromMs: number; toMs?: number };

export type PlayerFigures = {
  goals: number;
  assists: number;
  saves: number;
  fouls: number;
  yellows: number;
  reds: number;
  plusMinus: number;
  /** Started, came on, or has a goal, assist, save or foul. */
  appeared: boolean;
  stints: Span[];
};

export const blankFigures = (): PlayerFigures => ({
  goals: 0,
  assists: 0,
  saves: 0,
  fouls: 0,
  yellows: 0,
  reds: 0,
  plusMinus: 0,
  appeared: false,
  stints: [],
});

export const spanMs = ({ fromMs, toMs }: Span, playedMs: number) =>
  (toMs ?? playedMs) - fromMs;

export const timeOnCourtMs = ({ stints }: PlayerFigures, playedMs: number) =>
  sumBy(stints, stint => spanMs(stint, playedMs));

export function currentStintMs({ stints }: PlayerFigures, playedMs: number) {
  const last = stints.at(-1);
  return last && last.toMs === undefined ? spanMs(last, playedMs) : 0;
}

/** Undefined for someone who has not played yet. */
export function restMs({ stints }: PlayerFigures, playedMs: number) {
  const cameOffMs = stints.at(-1)?.toMs;
  return cameOffMs === undefined ? undefined : playedMs - cameOffMs;
}

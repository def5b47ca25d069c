import { t } from '@lingui/core/macro';
import { MINUTE } from '../domain/time';
import { timePlayedMs } from '../engine/match/queries/reading';
import { figuresOf, replay } from '../engine/match/replay';
import {
  currentStintMs,
  restMs,
  timeOnCourtMs,
  type PlayerFigures,
} from '../engine/match/replay/figures';
import { formatElapsed } from '../presenters/figures';
import { useMatchValue } from '../store/matchHooks';

type Props = { matchId: string; personId: string | undefined };

const usePlayerTime = <Value extends string | number>(
  { matchId, personId }: Props,
  read: (figures: PlayerFigures, playedMs: number) => Value,
) =>
  useMatchValue(matchId, (record, now) =>
    read(figuresOf(replay(record), personId), timePlayedMs(record, now)),
  );

export const useMinutesPlayed = (props: Props) =>
  usePlayerTime(props, (figures, playedMs) =>
    Math.floor(timeOnCourtMs(figures, playedMs) / MINUTE),
  ) ?? 0;

const stintSoFar = (figures: PlayerFigures, playedMs: number) =>
  formatElapsed(currentStintMs(figures, playedMs));

/** These go inside a Text, and are all that a tick redraws. */
export function StintTime(props: Props) {
  return usePlayerTime(props, stintSoFar);
}

/** A stint with its word, for where rests are shown too. */
export function TimeOn(props: Props) {
  const time = usePlayerTime(props, stintSoFar);
  return time && t({ message: `on ${time}`, context: 'time on court so far' });
}

/** `brief` gives whole minutes and fewer words, for a narrow seat. */
export function RestTime({ brief, ...props }: Props & { brief?: boolean }) {
  const time = usePlayerTime(props, (figures, playedMs) => {
    const ms = restMs(figures, playedMs);
    if (figures.reds > 0 || ms === undefined) {
      return figures.reds > 0 ? 'sentOff' : 'unused';
    }
    return brief ? `${Math.floor(ms / MINUTE)}′` : formatElapsed(ms);
  });
  switch (time) {
    case 'sentOff':
      return t`sent off`;
    case 'unused':
    case undefined:
      return brief ? t`not yet` : t`not on yet`;
    default:
      return t`rest ${time}`;
  }
}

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

/** These go inside a Text, and are all that a tick redraws. */
export function StintTime(props: Props) {
  return usePlayerTime(props, (figures, playedMs) =>
    formatElapsed(currentStintMs(figures, playedMs)),
  );
}

/** `brief` gives whole minutes, for a narrow seat. */
export function RestTime({ brief, ...props }: Props & { brief?: boolean }) {
  return usePlayerTime(props, (figures, playedMs) => {
    const ms = restMs(figures, playedMs);
    if (ms === undefined) {
      return '–';
    }
    return brief ? `${Math.floor(ms / MINUTE)}′` : formatElapsed(ms);
  });
}

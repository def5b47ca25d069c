import clamp from 'lodash/clamp';
import { useState } from 'react';
import * as v from 'valibot';
import type { MatchRecord } from '../../domain/match';
import { currentPeriodOf } from '../../domain/periods';
import { typedTime } from '../../domain/typedTime';
import { adjustClock, setClock } from '../../engine/match/commands/clock';
import { withEntriesCaughtUp } from '../../engine/match/commands/forgottenClock';
import { readClock } from '../../engine/match/queries/reading';
import { refuse } from '../../engine/outcome';
import { fieldProblemText } from '../../presenters/fieldProblems';
import { formatClock } from '../../presenters/figures';
import { refusalText } from '../../presenters/refusals';
import { useMatchValue } from '../../store/matchHooks';
import { useSettings } from '../../store/settings';

/** Steps ride on the clock, which may be running. A typed time stands still. */
type Draft = { offsetMs: number; typed?: string };

/** The clock as it is being set. Steps and typing act on the figure shown, whichever way it counts. */
export function useClockDraft({ match }: MatchRecord) {
  const direction = useSettings(settings => settings.clockDirection);
  const clockMs = useMatchValue(match.id, readClock) ?? 0;
  const [draft, setDraft] = useState<Draft>();
  const { lengthMs } = currentPeriodOf(match);
  const countsDown = direction === 'down';

  function read(text = ''): { playedMs?: number; problem?: string } {
    if (text.trim() === '') {
      return {};
    }
    const time = v.safeParse(typedTime, text);
    if (!time.success) {
      return { problem: fieldProblemText({ code: 'clockShape' }) };
    }
    return time.output > lengthMs
      ? { problem: refusalText(refuse({ code: 'periodTooLong', lengthMs })) }
      : { playedMs: countsDown ? lengthMs - time.output : time.output };
  }

  const playedIn = (each: Draft | undefined) =>
    read(each?.typed).playedMs ??
    clamp(clockMs + (each?.offsetMs ?? 0), 0, lengthMs);
  const typed = read(draft?.typed);
  const playedMs = playedIn(draft);
  const at = { period: match.currentPeriod, clockMs: playedMs };

  const movesEntries = useMatchValue(
    match.id,
    (current, now) =>
      withEntriesCaughtUp(current, playedMs, now) !== current.events,
  );
  return {
    movesEntries,
    shown: formatClock(at, match, direction),
    typed: draft?.typed ?? '',
    problem: typed.problem,
    playedMs,
    deltaMs: playedMs - clockMs,
    /** The whole visit as one action; none if nothing was touched. */
    command:
      draft &&
      (typed.playedMs === undefined
        ? adjustClock(draft.offsetMs)
        : setClock(typed.playedMs)),
    type: (text: string) =>
      setDraft(old => ({ offsetMs: old?.offsetMs ?? 0, typed: text })),
    step: (shownMs: number) =>
      setDraft(old => {
        const wantedMs = playedIn(old) + (countsDown ? -shownMs : shownMs);
        return { offsetMs: clamp(wantedMs, 0, lengthMs) - clockMs };
      }),
  };
}

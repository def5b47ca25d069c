import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { AfterFirstPaint, Stack } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { RunCommand } from '../../engine/match/command';
import { refusalIfSentOff } from '../../engine/match/recording';
import { movePlayer } from '../../engine/match/substitutions';
import { explainRefusal } from '../explainRefusal';
import { BoardContext } from './boardContext';
import { createBoard } from './createBoard';
import { DragLayer } from './DragLayer';

type Props = { record: MatchRecord; run: RunCommand; children: ReactNode };

/**
 * Wraps a whole screen, and lets players be tapped and dragged between the
 * BoardCourt and BoardBench inside it. It serves setup, play and the interval.
 */
export function LineupBoard({ record, run, children }: Props) {
  const latest = useRef({ record, run });
  const [board] = useState(() =>
    createBoard({
      move: (from, to) =>
        explainRefusal(latest.current.run(movePlayer(from, to))),
      maySelect: personId => {
        const refusal = refusalIfSentOff(latest.current.record, [personId]);
        return !refusal || explainRefusal(refusal);
      },
    }),
  );
  useLayoutEffect(() => {
    latest.current = { record, run };
  });
  // A first tap lapses when anything else is entered, so it cannot cause a change much later.
  useLayoutEffect(() => {
    board.state.setState({ selected: undefined, preview: undefined });
  }, [board, record.events, record.players]);

  return (
    <BoardContext value={board}>
      <Stack fill>
        {children}
        <AfterFirstPaint>
          <DragLayer />
        </AfterFirstPaint>
      </Stack>
    </BoardContext>
  );
}

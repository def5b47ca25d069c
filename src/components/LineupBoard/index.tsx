import { useLayoutEffect, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Stack, useIsOverlayOpen, useLayout } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { Moment } from '../../domain/time';
import type { RunCommand } from '../../engine/match/commands/command';
import { refusalIfSentOff } from '../../engine/match/commands/recording';
import { movePlayer } from '../../engine/match/commands/substitutions';
import type { Place } from '../../engine/match/lineup';
import { momentAt } from '../../engine/match/queries/reading';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { BoardContext } from './boardContext';
import { createBoard } from './createBoard';
import { DragLayer } from './DragLayer';

type Props = { record: MatchRecord; run: RunCommand; children: ReactNode };

/**
 * Wraps a whole screen, and lets players be tapped and dragged between the
 * BoardCourt and BoardBench inside it. It serves setup, play and the interval.
 */
export function LineupBoard({ record, run, children }: Props) {
  const { width, height } = useLayout();
  const move = useLatestCallback((from: Place, to: Place, at?: Moment) =>
    acceptedOrTold(run(movePlayer(from, to, at))),
  );
  const maySelect = useLatestCallback((personId: string) => {
    const refusal = refusalIfSentOff(record, [personId]);
    return !refusal || acceptedOrTold(refusal);
  });
  const momentThen = useLatestCallback((time: number) =>
    momentAt(record, time),
  );
  const [board] = useState(() =>
    createBoard({ move, maySelect, momentAt: momentThen }),
  );
  const isCovered = useIsOverlayOpen();
  // When the device turns, the targets are no longer where the drag found them.
  useLayoutEffect(() => board.putDown, [board, width, height]);
  // Any other action makes a first tap lapse.
  useLayoutEffect(() => board.deselect, [board, record, isCovered]);

  return (
    <BoardContext value={board}>
      <Stack fill>
        {children}
        <DragLayer />
      </Stack>
    </BoardContext>
  );
}

import { useRef, useState } from 'react';
import type { MatchRecord } from '../../domain/match';
import type { RunCommand } from '../../engine/match/commands/command';
import { accept } from '../../engine/outcome';
import { scoresheetOf } from '../../engine/results/asMatch';
import { onDraft } from '../../engine/results/attendance';
import type { SheetChange } from '../../engine/results/scoresheet';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { engineContext } from '../../store/context';

/** The result as it is being entered. Nothing is stored until it is saved. */
export function useScoresheet(record: MatchRecord) {
  const [opened] = useState(() => scoresheetOf(record));
  const [sheet, setSheet] = useState(opened);
  // Quick taps on a counter may come before the screen has been drawn again.
  const latest = useRef(opened);

  function attempt(change: SheetChange) {
    const outcome = change(latest.current);
    if (outcome.ok) {
      latest.current = outcome.value;
      setSheet(outcome.value);
    }
    return outcome;
  }

  const run: RunCommand = command => {
    const outcome = attempt(onDraft(command, engineContext()));
    return outcome.ok ? accept(outcome.value.draft) : outcome;
  };

  return {
    sheet,
    isChanged: sheet !== opened,
    change: (change: SheetChange) => acceptedOrTold(attempt(change)),
    run,
  };
}

import { useCallback, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { MatchRecord } from '../../domain/match';
import type { RunCommand } from '../../engine/match/commands/command';
import { withTodaysSquad } from '../../engine/match/commands/draftSquad';
import { engineContext } from '../../store/context';
import { useSquad } from '../../store/teams';

/** The match being set up. It is stored only by Save draft or Start match. */
export function useDraft(initial: MatchRecord) {
  const [draft] = useState(() =>
    createStore(() => ({ record: initial, isChanged: false })),
  );
  const { record, isChanged } = useStore(draft);
  const squad = useSquad(record.match.teamId);
  useEffect(() => {
    draft.setState(state => ({
      record: withTodaysSquad(state.record, squad, engineContext()),
    }));
  }, [draft, squad]);

  const run: RunCommand = useCallback(
    command => {
      const outcome = command(draft.getState().record, engineContext());
      if (outcome.ok) {
        draft.setState({ record: outcome.value, isChanged: true });
      }
      return outcome;
    },
    [draft],
  );
  return { record, squad, run, isChanged };
}

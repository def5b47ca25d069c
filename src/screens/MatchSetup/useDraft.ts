import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { MatchRecord } from '../../domain/match';
import type { TeamRecord } from '../../domain/team';
import type { RunCommand } from '../../engine/match/commands/command';
import {
  changeTeam,
  withTodaysSquad,
} from '../../engine/match/commands/draftSquad';
import { withTodaysDate } from '../../engine/match/commands/setup';
import { engineContext } from '../../store/context';
import { useSquad } from '../../store/teams';
import { askAboutJoiners } from './askAboutJoiners';

/** The match being set up. It is stored only by Save draft or Start match. */
export function useDraft(initial: MatchRecord) {
  const firstSquad = useSquad(initial.match.teamId);
  const [draft] = useState(() => {
    const context = engineContext();
    const match = withTodaysDate(initial.match, context.now);
    const record = withTodaysSquad({ ...initial, match }, firstSquad, context);
    return createStore(() => ({ record, isChanged: false }));
  });
  const [leftByTeam] = useState(() => new Map<string, MatchRecord>());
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

  const onOpen = useEffectEvent(() =>
    askAboutJoiners(initial, firstSquad, run),
  );
  useEffect(() => {
    onOpen();
  }, []);

  function chooseTeam(team: TeamRecord) {
    leftByTeam.set(record.match.teamId, record);
    run(changeTeam(team, leftByTeam.get(team.team.id)));
  }

  return { record, squad, run, chooseTeam, isChanged };
}

export type Draft = ReturnType<typeof useDraft>;

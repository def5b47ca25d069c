import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Button, EmptyState, Header, Screen } from '../../design-system';
import type { TeamRecord } from '../../domain/team';
import { createDraft } from '../../engine/match/commands/setup';
import type { RootScreenProps } from '../../routes';
import { engineContext } from '../../store/context';
import { useHistory } from '../../store/history';
import { useMatch } from '../../store/matchHooks';
import { useSettings } from '../../store/settings';
import { useAllTeams } from '../../store/teams';
import { DraftEditor } from './DraftEditor';

function NewMatch({ team, teams }: { team: TeamRecord; teams: TeamRecord[] }) {
  const [draft] = useState(() =>
    createDraft(team, useSettings.getState(), engineContext()),
  );
  return <DraftEditor initial={draft} isSaved={false} teams={teams} />;
}

export function MatchSetup({
  route,
  navigation,
}: RootScreenProps<'MatchSetup'>) {
  const { teamId, draftId } = route.params;
  const saved = useMatch(draftId);
  const history = useHistory();
  const wantedId = saved?.match.teamId ?? teamId;
  const teams = useAllTeams().filter(
    ({ team }) =>
      team.id === wantedId || (team.kind === 'own' && !team.archived),
  );
  const likeliestId = wantedId ?? history?.[0]?.match.teamId;
  const team = teams.find(each => each.team.id === likeliestId) ?? teams[0];

  if (saved) {
    return <DraftEditor initial={saved} isSaved teams={teams} />;
  }
  if (!draftId && team && (teamId || history)) {
    return <NewMatch team={team} teams={teams} />;
  }
  return (
    <Screen
      header={
        <Header title={t`New match`} onBack={() => navigation.goBack()} />
      }
    >
      {!team && (
        <EmptyState
          title={t`First, your team`}
          message={t`A match needs a team of your own to play it.`}
        >
          <Button
            label={t`New team`}
            tone="primary"
            icon="add"
            onPress={() => navigation.replace('TeamEditor', { kind: 'own' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Header, Screen } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { TeamRecord } from '../../domain/team';
import { draftAfter } from '../../engine/match/commands/nextMatch';
import { createDraft } from '../../engine/match/commands/setup';
import type { RootScreenProps } from '../../routes';
import { engineContext } from '../../store/context';
import { useHistory } from '../../store/history';
import { useMatch } from '../../store/matchHooks';
import { useSettings } from '../../store/settings';
import { useAllTeams } from '../../store/teams';
import { DraftEditor } from './DraftEditor';
import { NoOwnTeam } from './NoOwnTeam';

type NewMatchProps = {
  team: TeamRecord;
  teams: TeamRecord[];
  after: MatchRecord | null;
};

function NewMatch({ team, teams, after }: NewMatchProps) {
  const history = useHistory() ?? [];
  const [draft] = useState(() => {
    const settings = useSettings.getState();
    return after
      ? draftAfter(after, team, { history, settings }, engineContext())
      : createDraft(team, settings, engineContext());
  });
  return <DraftEditor initial={draft} isSaved={false} teams={teams} />;
}

export function MatchSetup({
  route,
  navigation,
}: RootScreenProps<'MatchSetup'>) {
  const { teamId, draftId, afterId } = route.params;
  const saved = useMatch(draftId);
  const after = useMatch(afterId);
  const history = useHistory();
  const wantedId = (saved ?? after)?.match.teamId ?? teamId;
  const teams = useAllTeams().filter(
    ({ team }) =>
      team.id === wantedId || (team.kind === 'own' && !team.archived),
  );
  const likeliestId = wantedId ?? history?.[0]?.match.teamId;
  const team = teams.find(each => each.team.id === likeliestId) ?? teams[0];

  if (saved) {
    return <DraftEditor initial={saved} isSaved teams={teams} />;
  }
  if (!draftId && after !== undefined && team && (wantedId || history)) {
    return <NewMatch team={team} teams={teams} after={after} />;
  }
  return (
    <Screen
      header={
        <Header title={t`New match`} onBack={() => navigation.goBack()} />
      }
    >
      {!team && (
        <NoOwnTeam
          onNewTeam={() => navigation.replace('TeamEditor', { kind: 'own' })}
        />
      )}
    </Screen>
  );
}

import { memo } from 'react';
import type { Match } from '../../domain/match';
import { formatAsWritten } from '../../presenters/matchFacts';
import { homeAwayName } from '../../presenters/names';
import { useTeamIdentity } from '../../store/teams';
import { MatchRow } from '../history/MatchRow';

type Props = {
  match: Match;
  /** More than one of the coach's teams has met this opponent. */
  namesTeam?: boolean;
  ruled?: boolean;
  onPress?: (match: Match) => void;
};

/** A match in a list that is all about one opponent, where its date tells it from the others. */
export const MeetingRow = memo(({ match, namesTeam, ...row }: Props) => {
  const team = useTeamIdentity(match.teamId);
  return (
    <MatchRow
      {...row}
      testID="meeting-row"
      match={match}
      title={formatAsWritten(match.dateTime, 'longDate')}
      facts={[
        homeAwayName(match.homeAway),
        namesTeam && team.name,
        match.competition,
      ]}
    />
  );
});

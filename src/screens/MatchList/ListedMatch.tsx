import { memo } from 'react';
import { MatchRow } from '../../components/history/MatchRow';
import { ListCardSlice } from '../../design-system';
import type { Match } from '../../domain/match';
import { formatAsWritten } from '../../presenters/matchFacts';
import { homeAwayName } from '../../presenters/names';
import { useTeamIdentity } from '../../store/teams';

type Props = {
  match: Match;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  /** For a coach with several teams, the row says whose match it is. */
  namesTeam: boolean;
  onPress: (match: Match) => void;
};

/** A draft or a result, under its month's heading. */
export const ListedMatch = memo(
  ({ match, isSelected, namesTeam, onPress, ...slice }: Props) => {
    const team = useTeamIdentity(match.teamId);
    return (
      <ListCardSlice {...slice}>
        <MatchRow
          testID="match-row"
          match={match}
          facts={[
            formatAsWritten(
              match.dateTime,
              match.status === 'setup' ? 'dayAndTime' : 'day',
            ),
            homeAwayName(match.homeAway),
            match.competition,
          ]}
          team={namesTeam ? team : undefined}
          oneLine
          selected={isSelected}
          onPress={onPress}
        />
      </ListCardSlice>
    );
  },
);

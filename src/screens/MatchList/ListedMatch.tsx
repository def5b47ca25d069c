import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { MatchRow } from '../../components/history/MatchRow';
import { Heading, ListCardSlice, space } from '../../design-system';
import type { Match } from '../../domain/match';
import type { MatchGroup } from '../../engine/history/listing';
import { formatAsWritten, groupTitle } from '../../presenters/matchFacts';
import { homeAwayName } from '../../presenters/names';
import { useTeamIdentity } from '../../store/teams';

/** With the frame of the card under it. */
export const HEADING_HEIGHT = 46;

export type Listed = {
  match: Match;
  /** The group whose heading stands over it. */
  opens?: MatchGroup;
  isLast: boolean;
};

type Props = Listed & {
  isSelected: boolean;
  /** For a coach with several teams, the row says whose match it is. */
  namesTeam: boolean;
  onPress: (match: Match) => void;
};

/** A draft or a result, under its month's heading. */
export const ListedMatch = memo(
  ({ match, opens, isLast, isSelected, namesTeam, onPress }: Props) => {
    const team = useTeamIdentity(match.teamId);
    return (
      <>
        {opens && <Heading style={styles.heading}>{groupTitle(opens)}</Heading>}
        <ListCardSlice isFirst={Boolean(opens)} isLast={isLast}>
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
            ruled={!opens}
            selected={isSelected}
            onPress={onPress}
          />
        </ListCardSlice>
      </>
    );
  },
);

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
});

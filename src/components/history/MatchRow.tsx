import type { ReactNode } from 'react';
import { Crest, ListRow } from '../../design-system';
import type { Match } from '../../domain/match';
import { dotted, spokenList } from '../../i18n/phrases';
import { standingInWords } from '../../presenters/meetings';
import { penaltiesLine } from '../../presenters/penalties';
import type { TeamIdentity } from '../../presenters/teamIdentity';
import { useTeamIdentity } from '../../store/teams';
import { MatchStanding } from './MatchStanding';
import { useMatchInView } from './useMatchInView';

type Props = {
  match: Match;
  /** The line under the title. What comes first is never pushed out. */
  facts: (string | false | undefined)[];
  /** Takes the place of the opponent's crest and name, where every row has the same opponent. */
  title?: string;
  /** Marks that follow the title. */
  tags?: ReactNode;
  /** Whose match it is, in a list of several teams'. */
  team?: TeamIdentity;
  oneLine?: boolean;
  selected?: boolean;
  ruled?: boolean;
  onPress?: (match: Match) => void;
  testID?: string;
};

function StillRow({ match, facts, title, team, onPress, ...row }: Props) {
  const opponent = useTeamIdentity(match.opponentId);
  const [first, ...others] = facts;
  const heading = title ?? opponent.name;
  return (
    <ListRow
      {...row}
      title={heading}
      detail={dotted(team?.code, first, penaltiesLine(match), ...others)}
      label={spokenList(heading, standingInWords(match), team?.name, ...facts)}
      onPress={onPress && (() => onPress(match))}
      leading={title === undefined && <Crest team={opponent} />}
      trailing={<MatchStanding match={match} />}
    />
  );
}

/** The history does not follow a live match's score. */
function LiveRow(props: Props) {
  const record = useMatchInView(props.match.id);
  return <StillRow {...props} match={record?.match ?? props.match} />;
}

/** A draft, a live match or a result, as one row of any list. */
export const MatchRow = (props: Props) =>
  props.match.status === 'live' ? (
    <LiveRow {...props} />
  ) : (
    <StillRow {...props} />
  );

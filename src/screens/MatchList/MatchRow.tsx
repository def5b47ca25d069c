import { memo } from 'react';
import { ResultBadge } from '../../components/history/ResultBadge';
import {
  Crest,
  ListCardSlice,
  ListRow,
  Row,
  Tag,
  Text,
} from '../../design-system';
import { HOME_AWAY_LABELS } from '../../domain/labels';
import type { Match } from '../../domain/match';
import { formatAsWritten } from '../../engine/dates';
import { RESULT_LABELS, resultOf } from '../../engine/stats/totals';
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

/** A draft or a result. */
export const MatchRow = memo(
  ({ match, isSelected, namesTeam, onPress, ...slice }: Props) => {
    const team = useTeamIdentity(match.teamId);
    const opponent = useTeamIdentity(match.opponentId);
    const isDraft = match.status === 'setup';
    const result = resultOf(match);
    const score = `${match.scoreFor}–${match.scoreAgainst}`;
    // The date comes first, where a long name cannot push it out.
    const detail = [
      formatAsWritten(match.dateTime, isDraft ? 'd MMM, HH:mm' : 'd MMM'),
      HOME_AWAY_LABELS[match.homeAway],
      namesTeam && team.name,
      match.competition,
    ].filter(Boolean);
    const outcome = isDraft ? 'Draft' : `${RESULT_LABELS[result]} ${score}`;
    return (
      <ListCardSlice {...slice}>
        <ListRow
          testID="match-row"
          title={opponent.name}
          detail={detail.join(' · ')}
          label={[opponent.name, outcome, ...detail].join(', ')}
          selected={isSelected}
          onPress={() => onPress(match)}
          leading={<Crest team={opponent} />}
          trailing={
            isDraft ? (
              <Tag label="Draft" large />
            ) : (
              <Row gap="sm">
                <Text variant="figure">{score}</Text>
                <ResultBadge result={result} />
              </Row>
            )
          }
        />
      </ListCardSlice>
    );
  },
);

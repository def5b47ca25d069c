import { t } from '@lingui/core/macro';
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
import type { Match } from '../../domain/match';
import { resultOf, storedScore } from '../../engine/match/queries/result';
import { formatScore } from '../../presenters/figures';
import { formatAsWritten } from '../../presenters/matchFacts';
import { homeAwayName, resultName } from '../../presenters/names';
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
    const result = resultOf(storedScore(match));
    const score = formatScore(storedScore(match));
    // The date comes first, where a long name cannot push it out.
    const detail = [
      formatAsWritten(match.dateTime, isDraft ? 'dayAndTime' : 'day'),
      homeAwayName(match.homeAway),
      namesTeam && team.name,
      match.competition,
    ].filter(Boolean);
    const outcome = isDraft ? t`Draft` : `${resultName(result)} ${score}`;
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
              <Tag label={t`Draft`} large />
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

import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import { MatchStanding } from '../../components/history/MatchStanding';
import { MeetingRow } from '../../components/teams/MeetingRow';
import { OpponentBanner } from '../../components/teams/TeamBanner';
import { TeamNotes } from '../../components/teams/TeamNotes';
import {
  Icon,
  ListCard,
  makeStyles,
  Row,
  Section,
  Sheet,
  space,
  Text,
  Touchable,
} from '../../design-system';
import type { Match } from '../../domain/match';
import type { Team } from '../../domain/team';
import { matching } from '../../engine/history/filter';
import { withStatus } from '../../engine/history/history';
import { storedScore } from '../../engine/match/queries/result';
import { teamTotals } from '../../engine/stats/totals';
import { spokenList } from '../../i18n/phrases';
import { formatScore } from '../../presenters/figures';
import { formatAsWritten } from '../../presenters/matchFacts';
import { standingInWords } from '../../presenters/meetings';
import { penaltiesScore } from '../../presenters/penalties';
import { useHistory } from '../../store/history';

const MEETINGS_SHOWN = 3;

/** A shoot-out's line takes the room of the badge. */
function LastScore({ match }: { match: Match }) {
  const penalties = penaltiesScore(match);
  return penalties ? (
    <>
      <Text variant="figure">{formatScore(storedScore(match))}</Text>
      <Text
        variant="tag"
        color="textSecond"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {penalties}
      </Text>
    </>
  ) : (
    <Row gap="md">
      <MatchStanding match={match} />
    </Row>
  );
}

type Props = { opponent: Team; teamId: string };

/**
 * How the team last did against this opponent, which opens the notes and the record.
 * It stands beside their name and takes no height, so the court does not move.
 */
export function LastMeeting({ opponent, teamId }: Props) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const history = useHistory();
  const results = useMemo(
    () =>
      withStatus(
        matching(history ?? [], { teamId, opponentId: opponent.id }),
        'finished',
      ),
    [history, teamId, opponent.id],
  );
  const last = results[0]?.match;
  if (!last && !opponent.notes) {
    return null;
  }
  const spoken = spokenList(
    last && t`Last meeting: ${standingInWords(last)}`,
    last && formatAsWritten(last.dateTime, 'longDate'),
    opponent.notes && t`Notes`,
  );
  return (
    <>
      <Touchable
        testID="last-meeting"
        label={spoken}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Row gap="xs">
          {opponent.notes ? (
            <Icon name="notes" size={14} color="action" />
          ) : null}
          <Text
            variant="tag"
            color="action"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {last ? t`Last time` : t`Notes`}
          </Text>
        </Row>
        {last && <LastScore match={last} />}
      </Touchable>
      {isOpen && (
        <Sheet title={t`Opponent`} onClose={() => setOpen(false)}>
          <OpponentBanner team={opponent} totals={teamTotals(results)} />
          <TeamNotes team={opponent} />
          {last && (
            <Section title={t`Last meetings`}>
              <ListCard>
                {results.slice(0, MEETINGS_SHOWN).map(({ match }) => (
                  <MeetingRow key={match.id} match={match} />
                ))}
              </ListCard>
            </Section>
          )}
        </Sheet>
      )}
    </>
  );
}

const useStyles = makeStyles(colors => ({
  button: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    // Up to the card's frame.
    marginTop: -space.sm,
    paddingHorizontal: space.sm,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
}));

import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';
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
import type { Team } from '../../domain/team';
import { matching } from '../../engine/history/filter';
import { withStatus } from '../../engine/history/history';
import { teamTotals } from '../../engine/stats/totals';
import { spokenList } from '../../i18n/phrases';
import { formatAsWritten } from '../../presenters/matchFacts';
import { standingInWords } from '../../presenters/meetings';
import { penaltiesScore } from '../../presenters/penalties';
import { useHistory } from '../../store/history';

const MEETINGS_SHOWN = 3;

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
        <Row gap="xs" style={styles.caption}>
          {opponent.notes ? (
            <Icon name="notes" size={14} color="action" />
          ) : null}
          <Text
            variant="tag"
            color="action"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1}
          >
            {last
              ? compact([t`Last time`, penaltiesScore(last)]).join('\n')
              : t`Notes`}
          </Text>
        </Row>
        {last && (
          <Row gap="md">
            <MatchStanding match={last} />
          </Row>
        )}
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
  caption: { maxWidth: '100%' },
  button: {
    // Leaves the opponent's name its room.
    maxWidth: 104,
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

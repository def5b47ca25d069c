import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { FormBadges } from '../../components/history/FormBadges';
import { MatchRow } from '../../components/history/MatchRow';
import { useOpenMatch } from '../../components/history/useOpenMatch';
import {
  LinkButton,
  ListCard,
  makeStyles,
  Row,
  space,
  Stack,
  Text,
} from '../../design-system';
import type { MatchDigest } from '../../domain/digest';
import type { Match } from '../../domain/match';
import type { TeamRecord } from '../../domain/team';
import { dayAsWritten, toDay } from '../../engine/dates';
import { outlookOf } from '../../engine/history/meetings';
import { recentForm, type TeamTotals } from '../../engine/stats/totals';
import { spokenList } from '../../i18n/phrases';
import { formatAsWritten } from '../../presenters/matchFacts';
import { formInWords, recordInWords } from '../../presenters/meetings';
import { homeAwayName } from '../../presenters/names';
import { squadLine } from '../../presenters/teams';
import { TeamRow } from './TeamRow';

function SeasonForm({
  season,
  totals,
}: {
  season: string;
  totals: TeamTotals;
}) {
  const styles = useStyles();
  const form = recentForm(totals);
  const record = recordInWords(totals);
  return (
    <Row
      gap="sm"
      wrap
      accessible
      role="img"
      aria-label={spokenList(season, record, formInWords(form))}
      style={styles.form}
    >
      <Stack style={styles.season}>
        <Text variant="eyebrow" color="onSlabSecond" numberOfLines={1}>
          {season}
        </Text>
        <Text variant="nameSmall" color="onSlab">
          {record}
        </Text>
      </Stack>
      <FormBadges form={form} onSlab />
    </Row>
  );
}

function Fixture({ match, when }: { match: Match; when: string }) {
  const styles = useStyles();
  return (
    <View style={styles.indented}>
      <MatchRow
        testID="team-match"
        match={match}
        facts={[when, homeAwayName(match.homeAway)]}
        onPress={useOpenMatch()}
      />
    </View>
  );
}

type Props = {
  record: TeamRecord;
  history?: MatchDigest[];
  selected?: TeamRecord;
};

/** An own team with its form, the match that it is playing or plays next, and its last result. */
export function OwnTeamCard({ record, history, selected }: Props) {
  const navigation = useNavigation();
  const teamId = record.team.id;
  const today = toDay(new Date());
  const { live, next, last, season } = useMemo(
    () => outlookOf(history ?? [], teamId, today),
    [history, teamId, today],
  );
  // On a tournament day it goes on from the last match, as the summary's Next match does.
  const afterId =
    last && dayAsWritten(last.dateTime) === today ? last.id : undefined;
  // Beside the list, the team's page has New match already.
  const offersMatch =
    history &&
    !selected &&
    !next &&
    live.length === 0 &&
    record.players.length > 0;
  return (
    <ListCard>
      <TeamRow record={record} detail={squadLine(record)} selected={selected} />
      {last && <SeasonForm season={last.season} totals={season} />}
      {live.map(match => (
        <Fixture key={match.id} match={match} when={t`Playing now`} />
      ))}
      {next && (
        <Fixture
          match={next}
          when={
            next.undated
              ? t`Up next`
              : t`Next: ${formatAsWritten(next.dateTime, 'dayAndTime')}`
          }
        />
      )}
      {last && (
        <Fixture
          match={last}
          when={t`Last: ${formatAsWritten(last.dateTime, 'day')}`}
        />
      )}
      {offersMatch && (
        <LinkButton
          label={last ? t`Set up the next match` : t`Set up the first match`}
          icon="add"
          onPress={() => navigation.navigate('MatchSetup', { teamId, afterId })}
        />
      )}
    </ListCard>
  );
}

const useStyles = makeStyles(colors => ({
  form: {
    justifyContent: 'space-between',
    padding: space.md,
    backgroundColor: colors.slab,
  },
  season: { flexGrow: 1, flexShrink: 1, flexBasis: 128 },
  // Brings the smaller crests under the team's own.
  indented: { paddingLeft: space.xs },
}));

import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  CardList,
  LinkButton,
  ListCardSlice,
  makeStyles,
  Section,
  space,
  Stack,
} from '../../design-system';
import type { MatchDigest } from '../../domain/digest';
import { meetingsWith } from '../../engine/history/meetings';
import { useHistory } from '../../store/history';
import { TeamFilter } from '../history/TeamFilter';
import { useOpenMatch } from '../history/useOpenMatch';
import { MeetingRow } from './MeetingRow';
import type { ProfileProps } from './profileProps';
import { Squad } from './Squad';
import { Staff } from './Staff';
import { OpponentBanner } from './TeamBanner';
import { TeamButtons } from './TeamButtons';
import { TeamNotes } from './TeamNotes';

const MATCHES_AT_FIRST = 5;
const NO_MATCHES: MatchDigest[] = [];

/** The record against an opponent, the notes on them and those matches; then their people. */
export function OpponentProfile({ record, roomy, contentStyle }: ProfileProps) {
  const { team, staff } = record;
  const styles = useStyles();
  const history = useHistory(useNavigation());
  const openMatch = useOpenMatch();
  const [teamId, setTeamId] = useState<string>();
  const [showsAll, setShowsAll] = useState(false);
  const { matches, totals, teamIds, chosenId } = useMemo(
    () => meetingsWith(history ?? NO_MATCHES, team.id, teamId),
    [history, team.id, teamId],
  );
  // One more match takes no more room than the row that would offer it.
  const isCut = !showsAll && matches.length > MATCHES_AT_FIRST + 1;
  const hasSeveralTeams = teamIds.length > 1;
  const count = matches.length;

  return (
    <CardList
      tabIndex={0}
      isOpenEnded={isCut}
      data={isCut ? matches.slice(0, MATCHES_AT_FIRST) : matches}
      windowSize={5}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <Stack gap="lg">
          <OpponentBanner team={team} totals={history && totals} />
          {team.archived && <TeamButtons record={record} roomy={roomy} />}
          <TeamNotes team={team} />
          {count > 0 && (
            <Section
              title={t`Matches`}
              style={styles.heading}
              action={
                hasSeveralTeams && (
                  <TeamFilter
                    teamIds={teamIds}
                    value={chosenId}
                    onChange={setTeamId}
                  />
                )
              }
            />
          )}
        </Stack>
      }
      renderItem={({ item, index }) => (
        <MeetingRow
          match={item}
          ruled={index > 0}
          namesTeam={hasSeveralTeams && !chosenId}
          onPress={openMatch}
        />
      )}
      ListFooterComponent={
        <>
          {isCut && (
            <ListCardSlice isFirst={false} isLast>
              <LinkButton
                label={plural(count, { other: 'Show all # matches' })}
                icon="expand"
                onPress={() => setShowsAll(true)}
                style={styles.more}
              />
            </ListCardSlice>
          )}
          <Stack gap="lg" style={styles.people}>
            <Squad record={record} />
            {staff.length > 0 && <Staff record={record} />}
            {!team.archived && <TeamButtons record={record} roomy={roomy} />}
          </Stack>
        </>
      }
    />
  );
}

const useStyles = makeStyles(colors => ({
  heading: { paddingBottom: space.sm },
  more: { borderTopWidth: 1, borderColor: colors.hairline },
  people: { paddingTop: space.sm },
}));

import { msg, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  EditTeamButton,
  TeamProfile,
} from '../../components/teams/TeamProfile';
import {
  Header,
  IconButton,
  makeStyles,
  optionsFrom,
  Row,
  Screen,
  Segments,
  size,
  space,
  Stack,
  Text,
  useLayout,
} from '../../design-system';
import { teamsOfKind } from '../../engine/teams/listing';
import { useTeamChoice } from '../../flows/teams/teamNavigation';
import { wordsFor } from '../../i18n/phrases';
import { useAllTeams } from '../../store/teams';
import { NoTeams } from './NoTeams';
import { TeamRows } from './TeamRows';

const segmentName = wordsFor({ own: msg`Own`, opponent: msg`Opponents` });

function Scroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

export function TeamList() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isWide, isVeryWide, isTablet } = useLayout();
  const kind = useTeamChoice(choice => choice.kind);
  const allTeams = useAllTeams();
  // On first launch a tablet has no list to show; a phone on its side needs the height.
  const isSplit = isWide && (allTeams.length > 0 || !isTablet);
  const teamId = useTeamChoice(choice => isSplit && choice.teamId);
  const teams = teamsOfKind(allTeams, kind);
  const selected = isSplit
    ? (teams.find(({ team }) => team.id === teamId) ?? teams[0])
    : undefined;
  const isOwn = kind === 'own';
  const add = () => navigation.navigate('TeamEditor', { kind });
  const empty = teams.length === 0 && <NoTeams kind={kind} onAdd={add} />;

  return (
    <Screen aboveTabs scrolls={false}>
      <Row fill align="stretch">
        <Stack
          fill={!isSplit}
          style={isSplit && [styles.listWide, styles.divided]}
        >
          <Header
            title={t`Teams`}
            actions={
              <IconButton
                icon="add"
                label={isOwn ? t`Add team` : t`Add opponent`}
                onPress={add}
              />
            }
          />
          <View style={[styles.segments, isWide && styles.listWide]}>
            <Segments
              label={t`Kind of team`}
              options={optionsFrom(['own', 'opponent'], segmentName)}
              value={kind}
              onChange={next => useTeamChoice.setState({ kind: next })}
            />
          </View>
          <Scroller key={kind}>
            {!empty && <TeamRows teams={teams} selected={selected} />}
            {!isSplit && empty}
          </Scroller>
        </Stack>
        {isSplit && (
          <Stack fill>
            {selected && (
              <Row style={styles.heading}>
                <Text variant="title">{isOwn ? t`Team` : t`Opponent`}</Text>
                <EditTeamButton teamId={selected.team.id} />
              </Row>
            )}
            {selected ? (
              <TeamProfile record={selected} roomy={isVeryWide} />
            ) : (
              <Scroller>{empty}</Scroller>
            )}
          </Stack>
        )}
      </Row>
    </Screen>
  );
}

const useStyles = makeStyles(colors => ({
  listWide: { width: 330 },
  divided: { borderRightWidth: 1, borderColor: colors.hairline },
  segments: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  heading: {
    minHeight: 60,
    justifyContent: 'space-between',
    marginHorizontal: space.lg,
    paddingTop: space.md,
    borderBottomWidth: size.frame,
    borderColor: colors.frame,
  },
  content: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    paddingTop: space.md,
  },
}));

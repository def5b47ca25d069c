import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { OpponentField } from '../../components/MatchDetails/DetailsFields';
import type { DetailsForm } from '../../components/MatchDetails/detailsForm';
import {
  Crest,
  Icon,
  ListCard,
  Picker,
  Row,
  size,
  space,
  Stack,
  Text,
} from '../../design-system';
import type { TeamRecord } from '../../domain/team';
import { knownOpponent } from '../../engine/teams/opponents';
import { identityOf } from '../../presenters/teamIdentity';
import { useAllTeams, useTeamIdentity } from '../../store/teams';

type Props = {
  details: DetailsForm;
  teams: TeamRecord[];
  teamId: string;
  onChangeTeam: (team: TeamRecord) => void;
  /** Further rows of the card. */
  children?: ReactNode;
};

/** Follows the name as it is typed. */
function OpponentCrest({ details }: Pick<Props, 'details'>) {
  const name = useWatch({
    control: details.form.control,
    name: 'opponent',
  }).trim();
  const team = knownOpponent(name, useAllTeams())?.team ?? {
    name: name || '?',
  };
  return <Crest team={identityOf(team)} size={40} />;
}

/** Who plays whom. A coach with several teams picks one by its crest. */
export function Fixture({
  details,
  teams,
  teamId,
  onChangeTeam,
  children,
}: Props) {
  const ours = useTeamIdentity(teamId);
  const teamName = ours.name;
  return (
    <ListCard>
      <Row align="top" style={styles.sides}>
        {teams.length > 1 ? (
          <Picker
            label={t`Team`}
            options={teams.map(({ team }) => ({
              value: team.id,
              label: team.name,
            }))}
            value={teamId}
            onChange={id =>
              teams.filter(({ team }) => team.id === id).forEach(onChangeTeam)
            }
          >
            <Row style={styles.team}>
              <Crest team={ours} size={40} />
              <Icon name="expand" size={16} />
            </Row>
          </Picker>
        ) : (
          <OpponentCrest details={details} />
        )}
        <Stack fill style={styles.names}>
          <Text
            variant="caption"
            color="textSecond"
            numberOfLines={1}
            style={styles.against}
          >
            {t`${teamName} against`}
          </Text>
          <OpponentField details={details} frameless />
        </Stack>
      </Row>
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  sides: { paddingLeft: space.md, paddingTop: space.sm },
  team: { minHeight: size.touch },
  names: { marginLeft: -space.xs },
  against: { marginLeft: space.lg, marginTop: -2, marginBottom: -space.md },
});

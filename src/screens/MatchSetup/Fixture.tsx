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
import { LastMeeting } from './LastMeeting';

type Props = {
  details: DetailsForm;
  teams: TeamRecord[];
  teamId: string;
  onChangeTeam: (team: TeamRecord) => void;
  /** Further rows of the card. */
  children?: ReactNode;
};

/** The name as it is typed, and the stored opponent that it means. */
function useTypedOpponent({ form }: DetailsForm) {
  const name = useWatch({ control: form.control, name: 'opponent' }).trim();
  return { name, known: knownOpponent(name, useAllTeams())?.team };
}

function OpponentCrest({ details }: Pick<Props, 'details'>) {
  const { name, known } = useTypedOpponent(details);
  const stored = useTeamIdentity(known?.id ?? '');
  return (
    <Crest
      team={known ? stored : identityOf({ name: name || '?' })}
      size={40}
    />
  );
}

function KnownOpponent({ details, teamId }: Pick<Props, 'details' | 'teamId'>) {
  const { known } = useTypedOpponent(details);
  return known && <LastMeeting opponent={known} teamId={teamId} />;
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
        <KnownOpponent details={details} teamId={teamId} />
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

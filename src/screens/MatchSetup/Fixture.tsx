import { t } from '@lingui/core/macro';
import { isToday } from 'date-fns/isToday';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  DetailsFields,
  OpponentField,
} from '../../components/MatchDetails/DetailsFields';
import type { DetailsForm } from '../../components/MatchDetails/detailsForm';
import {
  Button,
  Crest,
  FormModal,
  Icon,
  ListCard,
  PickerField,
  Row,
  size,
  space,
  Stack,
  Text,
  Touchable,
  useLayout,
} from '../../design-system';
import type { TeamRecord } from '../../domain/team';
import { asWritten } from '../../engine/dates';
import { knownOpponent } from '../../engine/teams/opponents';
import { dotted } from '../../i18n/phrases';
import { formatAsWritten } from '../../presenters/matchFacts';
import { homeAwayName } from '../../presenters/names';
import { identityOf } from '../../presenters/teamIdentity';
import { useAllTeams, useTeamIdentity } from '../../store/teams';

type Props = {
  details: DetailsForm;
  teams: TeamRecord[];
  teamId: string;
  onChangeTeam: (team: TeamRecord) => void;
  isEditing: boolean;
  onEdit: (isEditing: boolean) => void;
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

/** Who plays whom, and the other details: in full where there is room, or as one line that opens them. */
export function Fixture({
  details,
  teams,
  teamId,
  onChangeTeam,
  isEditing,
  onEdit,
}: Props) {
  const { isTablet, isLandscape } = useLayout();
  const hasRoom = isTablet && isLandscape;
  const teamName = useTeamIdentity(teamId).name;
  const { control, trigger } = details.form;
  const [competition, season, homeAway, dateTime, venue] = useWatch({
    control,
    name: ['competition', 'season', 'homeAway', 'dateTime', 'venue'],
  });
  const when = isToday(asWritten(dateTime))
    ? t`Today ${formatAsWritten(dateTime, 'time')}`
    : formatAsWritten(dateTime, 'dayAndTime');
  const line = dotted(
    competition ?? '',
    season,
    homeAwayName(homeAway),
    when,
    venue ?? '',
  );
  const closeIfGood = async () =>
    onEdit(!(await trigger(['competition', 'season', 'venue'])));

  return (
    <Stack gap="sm">
      {teams.length > 1 && (
        <PickerField
          label={t`Team`}
          options={teams.map(({ team }) => ({
            value: team.id,
            label: team.name,
          }))}
          value={teamId}
          onChange={id =>
            teams.filter(({ team }) => team.id === id).forEach(onChangeTeam)
          }
        />
      )}
      <ListCard>
        <Row align="top" style={styles.opponent}>
          <OpponentCrest details={details} />
          <Stack fill>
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
        {!hasRoom && (
          <Touchable
            label={t`Edit details: ${line}`}
            onPress={() => onEdit(true)}
            style={styles.details}
          >
            <Text variant="label" numberOfLines={2}>
              {line}
            </Text>
            <Icon name="edit" size={18} />
          </Touchable>
        )}
      </ListCard>
      {hasRoom && <DetailsFields details={details} />}
      {isEditing && !hasRoom && (
        <FormModal
          title={t`Match details`}
          onClose={closeIfGood}
          footer={
            <Button label={t`Done`} tone="primary" onPress={closeIfGood} />
          }
        >
          <DetailsFields details={details} />
        </FormModal>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  opponent: { paddingLeft: space.md, paddingTop: space.sm + 2 },
  against: { marginLeft: space.lg, marginTop: -2, marginBottom: -space.md },
  details: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.lg,
  },
});

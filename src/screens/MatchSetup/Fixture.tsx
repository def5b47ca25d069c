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
  FieldFace,
  FormModal,
  PickerField,
  Row,
  Stack,
  Touchable,
} from '../../design-system';
import { HOME_AWAY_LABELS } from '../../domain/labels';
import type { TeamRecord } from '../../domain/team';
import { asWritten, formatAsWritten } from '../../engine/dates';

type Props = {
  details: DetailsForm;
  teams: TeamRecord[];
  teamId: string;
  onChangeTeam: (team: TeamRecord) => void;
  isEditing: boolean;
  onEdit: (isEditing: boolean) => void;
};

/** Who plays whom, and the other details in one line that opens their form. */
export function Fixture({
  details,
  teams,
  teamId,
  onChangeTeam,
  isEditing,
  onEdit,
}: Props) {
  const { control, trigger } = details.form;
  const [competition, season, homeAway, dateTime, venue] = useWatch({
    control,
    name: ['competition', 'season', 'homeAway', 'dateTime', 'venue'],
  });
  const when = formatAsWritten(
    dateTime,
    isToday(asWritten(dateTime)) ? "'Today' HH:mm" : 'd MMM HH:mm',
  );
  const line = [competition, season, HOME_AWAY_LABELS[homeAway], when, venue]
    .filter(Boolean)
    .join(' · ');
  const closeIfGood = async () =>
    onEdit(!(await trigger(['competition', 'season', 'venue'])));

  return (
    <Stack gap="sm">
      <Row gap="sm" align="top">
        {teams.length > 1 && (
          <PickerField
            label="Team"
            options={teams.map(({ team }) => ({
              value: team.id,
              label: team.name,
            }))}
            value={teamId}
            onChange={id =>
              teams.filter(({ team }) => team.id === id).forEach(onChangeTeam)
            }
            style={styles.team}
          />
        )}
        <Stack fill>
          <OpponentField details={details} />
        </Stack>
      </Row>
      <Touchable label={`Edit details: ${line}`} onPress={() => onEdit(true)}>
        <FieldFace text={line} icon="edit" />
      </Touchable>
      {isEditing && (
        <FormModal
          title="Match details"
          onClose={closeIfGood}
          footer={<Button label="Done" tone="primary" onPress={closeIfGood} />}
        >
          <DetailsFields details={details} />
        </FormModal>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ team: { flex: 0.8 } });

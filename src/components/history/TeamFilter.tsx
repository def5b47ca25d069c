import { t } from '@lingui/core/macro';
import { PickerChip } from '../../design-system';
import { identityOf } from '../../presenters/teamIdentity';
import { useTeams } from '../../store/teams';

type Props = {
  teamIds: string[];
  value: string | undefined;
  onChange: (teamId?: string) => void;
};

/** The chip that narrows a list to one of the coach's teams. */
export function TeamFilter({ teamIds, ...choice }: Props) {
  const teams = useTeams(state => state.teams);
  const options = teamIds.map(value => ({
    value,
    label: identityOf(teams.get(value)?.team).name,
  }));
  return (
    <PickerChip
      label={t`Team`}
      blank={t`All teams`}
      options={options}
      {...choice}
    />
  );
}

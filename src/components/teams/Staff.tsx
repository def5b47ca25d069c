import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { LinkButton, ListCard, ListRow, Section } from '../../design-system';
import type { TeamRecord } from '../../domain/team';

export function Staff({ record: { team, staff } }: { record: TeamRecord }) {
  const navigation = useNavigation();
  const edit = () => navigation.navigate('TeamEditor', { teamId: team.id });
  return (
    <Section
      title={t`Staff`}
      action={<LinkButton label={t`Edit staff`} onPress={edit} />}
    >
      <ListCard>
        {staff.length === 0 && (
          <ListRow title={t`No staff yet`} titleColor="textSecond" />
        )}
        {staff.map(({ id, name, role }) => (
          <ListRow key={id} title={name} detail={role} testID="staff-row" />
        ))}
      </ListCard>
    </Section>
  );
}

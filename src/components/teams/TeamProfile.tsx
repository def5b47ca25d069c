import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton, size, space } from '../../design-system';
import type { TeamRecord } from '../../domain/team';
import { squadLine } from '../../presenters/teams';
import { Columns } from '../Columns';
import { OpponentProfile } from './OpponentProfile';
import type { ProfileProps } from './profileProps';
import { Squad } from './Squad';
import { Staff } from './Staff';
import { TeamBanner } from './TeamBanner';
import { TeamButtons } from './TeamButtons';
import { TeamNotes } from './TeamNotes';

export function EditTeamButton({ teamId }: { teamId: string }) {
  const navigation = useNavigation();
  const edit = () => navigation.navigate('TeamEditor', { teamId });
  return <IconButton icon="edit" label={t`Edit team`} onPress={edit} />;
}

function OwnProfile({ record, roomy, contentStyle }: ProfileProps) {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[contentStyle, styles.spaced]}
    >
      <TeamBanner team={record.team} detail={squadLine(record)} />
      <TeamButtons record={record} roomy={roomy} />
      <Columns
        beside={roomy}
        first={<Squad record={record} />}
        second={
          <>
            <Staff record={record} />
            <TeamNotes team={record.team} />
          </>
        }
      />
    </ScrollView>
  );
}

type Props = { record: TeamRecord; roomy?: boolean };

/** All about one team, which scrolls: a screen of its own on a phone, and beside the list on a tablet. */
export function TeamProfile({ record, roomy = false }: Props) {
  const Profile = record.team.kind === 'own' ? OwnProfile : OpponentProfile;
  return (
    <Profile
      key={record.team.id}
      record={record}
      roomy={roomy}
      contentStyle={[styles.page, !roomy && styles.narrow]}
    />
  );
}

const styles = StyleSheet.create({
  page: { padding: space.lg, paddingTop: space.md },
  narrow: { width: '100%', maxWidth: size.readable, alignSelf: 'center' },
  spaced: { gap: space.md },
});

import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, ListCard, ListRow, Section, space } from '../../design-system';
import type { TeamRecord } from '../../domain/team';
import { recordsAgainst } from '../../engine/history/meetings';
import { twinsAmong } from '../../engine/merging/twins';
import { settleTwins } from '../../flows/teams/sameName';
import { recordAgainstLine } from '../../presenters/meetings';
import { twinsNotice } from '../../presenters/merging';
import { squadLine } from '../../presenters/teams';
import { useHistory } from '../../store/history';
import { OwnTeamCard } from './OwnTeamCard';
import { TeamRow } from './TeamRow';

type Props = { teams: TeamRecord[]; selected?: TeamRecord };

/** Shows only while two teams share a name, or a merge has been cut off. */
function TwinNotices({ teams }: Props) {
  const found = twinsAmong(teams);
  return found.length > 0 ? (
    <ListCard>
      {found.map(twins => (
        <ListRow
          key={twins.newcomer.team.id}
          {...twinsNotice(twins)}
          leading={<Icon name="merge" color="action" />}
          leadsOn
          onPress={() => settleTwins(twins)}
        />
      ))}
    </ListCard>
  ) : null;
}

/** The teams in use, and then the archived ones. */
export function TeamRows({ teams, selected }: Props) {
  const history = useHistory(useNavigation());
  const hasOpponents = teams.some(({ team }) => team.kind === 'opponent');
  const records = useMemo(
    () => (hasOpponents && history ? recordsAgainst(history) : undefined),
    [hasOpponents, history],
  );
  const [archived, active] = partition(teams, ({ team }) => team.archived);
  const [own, opponents] = partition(active, ({ team }) => team.kind === 'own');
  function detailOf(record: TeamRecord) {
    if (record.team.kind === 'own') {
      return squadLine(record);
    }
    return records ? recordAgainstLine(records[record.team.id]) : '';
  }
  const row = (record: TeamRecord) => (
    <TeamRow
      key={record.team.id}
      record={record}
      detail={detailOf(record)}
      selected={selected}
    />
  );
  return (
    <>
      <TwinNotices teams={teams} />
      {own.map(record => (
        <OwnTeamCard
          key={record.team.id}
          record={record}
          history={history}
          selected={selected}
        />
      ))}
      {opponents.length > 0 && <ListCard>{opponents.map(row)}</ListCard>}
      {archived.length > 0 && (
        <Section title={t`Archived`} style={styles.archive}>
          <ListCard>{archived.map(row)}</ListCard>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ archive: { marginTop: space.sm } });

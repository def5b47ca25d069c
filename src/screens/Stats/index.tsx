import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ReadingHistory } from '../../components/history/ReadingHistory';
import {
  Header,
  IconButton,
  LinkButton,
  Screen,
  space,
  useLayout,
} from '../../design-system';
import { statsOverview } from '../../engine/stats/overview';
import { useHistory } from '../../store/history';
import { useTeams } from '../../store/teams';
import { ExportMenu } from './ExportMenu';
import type { StatsFilter } from './Filters';
import { StatsPage } from './StatsPage';

function useOverview() {
  const history = useHistory(useNavigation());
  const teams = useTeams(state => state.teams);
  const [filter, setFilter] = useState<StatsFilter>({});
  const overview = useMemo(
    () => history && statsOverview(history, teams, filter),
    [history, teams, filter],
  );
  // A team whose figures have been shown stays, whoever played last. A deleted opponent goes.
  const teamId = overview?.played.length
    ? overview.filter.teamId
    : filter.teamId;
  const { opponentId } = overview?.filter ?? filter;
  if (teamId !== filter.teamId || opponentId !== filter.opponentId) {
    setFilter({ ...filter, teamId, opponentId });
  }
  return { overview, filter, setFilter };
}

export function Stats() {
  const { overview, filter, setFilter } = useOverview();
  const { teamId, ...narrowing } = filter;
  const ClearButton = useLayout().isNarrow ? IconButton : LinkButton;
  const actions = (
    <>
      {Object.values(narrowing).some(Boolean) && (
        <ClearButton
          icon="clearFilters"
          label={t`Clear filters`}
          onPress={() => setFilter({ teamId })}
          style={styles.action}
        />
      )}
      {overview && overview.counted.length > 0 && (
        <ExportMenu overview={overview} style={styles.action} />
      )}
    </>
  );
  return (
    <Screen
      aboveTabs
      scrolls={false}
      header={<Header title={t`Stats`} actions={actions} />}
    >
      {overview ? (
        <StatsPage overview={overview} filter={filter} onFilter={setFilter} />
      ) : (
        <ReadingHistory />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { paddingHorizontal: space.sm } });

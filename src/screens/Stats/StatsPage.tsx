import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, space, Stack, useLayout } from '../../design-system';
import type { MatchDigest } from '../../domain/digest';
import { statsOverview } from '../../engine/stats/overview';
import { coverageNote } from '../../presenters/results';
import { useTeams } from '../../store/teams';
import { Filters, type StatsFilter } from './Filters';
import { NoMatches } from './NoMatches';
import { Rankings } from './Rankings';
import { ScorersChart } from './ScorersChart';
import { RecordSlab } from './RecordSlab';

/** The least that holds the chart beside the table. */
const TWO_PANES = 700;

type Props = {
  history: MatchDigest[];
  filter: StatsFilter;
  onFilter: (filter: StatsFilter) => void;
};

export const StatsPage = memo(({ history, filter, onFilter }: Props) => {
  const teams = useTeams(state => state.teams);
  const overview = useMemo(
    () => statsOverview(history, teams, filter),
    [history, teams, filter],
  );
  const { isTablet, isLandscape, width: windowWidth } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const width = windowWidth - left - right;

  const { players } = overview;
  const note = coverageNote(overview.record);
  const filters = (
    <Filters overview={overview} filter={filter} onChange={onFilter} />
  );
  const record = <RecordSlab totals={overview.record} />;
  const chart = <ScorersChart players={players} places={isTablet ? 10 : 5} />;
  const nothing = overview.record.results.length === 0 && (
    <NoMatches overview={overview} />
  );

  if (!isTablet || width < TWO_PANES) {
    return (
      <Rankings players={players} note={note} width={width}>
        {filters}
        {nothing || record}
        {!nothing && chart}
      </Rankings>
    );
  }
  const side = Math.round(width * (isLandscape ? 0.36 : 0.3));
  return (
    <Stack fill>
      <Stack gap="md" style={styles.top}>
        {filters}
        {!nothing && !isLandscape && record}
      </Stack>
      {nothing || (
        <Row fill align="stretch">
          <ScrollView
            tabIndex={0}
            style={[styles.side, { width: side }]}
            contentContainerStyle={styles.sideContent}
          >
            {isLandscape && record}
            {chart}
          </ScrollView>
          <Rankings players={players} note={note} width={width - side} />
        </Row>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  side: { flexGrow: 0, flexShrink: 0 },
  sideContent: {
    gap: space.lg,
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingBottom: space.lg,
  },
});

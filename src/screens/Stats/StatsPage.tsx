import { msg, t } from '@lingui/core/macro';
import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useOpenPlayer } from '../../components/history/useOpenPlayer';
import {
  optionsFrom,
  Row,
  Segments,
  space,
  Stack,
  useLayout,
} from '../../design-system';
import type { StatsOverview } from '../../engine/stats/overview';
import { wordsFor } from '../../i18n/phrases';
import { Filters, type StatsFilter } from './Filters';
import { Fours } from './Fours';
import { Goals } from './Goals';
import { NoMatches } from './NoMatches';
import { RecordSlab } from './RecordSlab';
import { ScorersChart } from './ScorersChart';
import { Unended } from './Unended';
import { useRankings } from './useRankings';

const PANES = ['rankings', 'fours', 'goals'] as const;
const paneName = wordsFor({
  rankings: msg`Rankings`,
  fours: msg`Fours`,
  goals: msg`Goals`,
});

const SIDE_SHARE = 0.36;
const TABLE_HEAD = [1];

type Props = {
  overview: StatsOverview;
  filter: StatsFilter;
  onFilter: (filter: StatsFilter) => void;
};

/** The record, and one pane of figures: under it, or beside it on a tablet on its side. */
export const StatsPage = memo(({ overview, filter, onFilter }: Props) => {
  const { isTablet, isLandscape, width: windowWidth } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const hasResults = overview.counted.length > 0;
  const hasSide = hasResults && isTablet && isLandscape;
  const width = windowWidth - left - right;
  const sideWidth = hasSide ? Math.round(width * SIDE_SHARE) : 0;

  const [chosenPane, setPane] = useState<(typeof PANES)[number]>('rankings');
  const hasPanes = overview.record.timed > 0;
  const pane = hasPanes ? chosenPane : 'rankings';
  const hasTable = pane === 'rankings' && overview.players.length > 0;
  const openPlayer = useOpenPlayer();
  const onOpen = useLatestCallback((playerId: string) => {
    const { teamId = '' } = overview.filter;
    openPlayer({ ...overview.filter, teamId, playerId });
  });
  const table = useRankings(overview, width - sideWidth - 2 * space.lg, onOpen);

  const filters = (
    <Filters overview={overview} filter={filter} onChange={onFilter} />
  );
  const record = (
    <>
      {hasResults && <RecordSlab totals={overview.record} />}
      <Unended matches={overview.unended} />
    </>
  );
  const chart = (
    <ScorersChart
      players={overview.players}
      places={hasSide ? 10 : 4}
      onOpen={onOpen}
    />
  );

  return (
    <Stack fill>
      {isTablet && <View style={styles.top}>{filters}</View>}
      <Row fill align="stretch">
        {hasSide && (
          <ScrollView
            tabIndex={0}
            style={[styles.side, { width: sideWidth }]}
            contentContainerStyle={styles.sideContent}
          >
            {record}
            {chart}
          </ScrollView>
        )}
        <ScrollView
          tabIndex={0}
          stickyHeaderIndices={TABLE_HEAD}
          style={styles.page}
          contentContainerStyle={styles.content}
        >
          <Stack gap="md" style={!hasResults && styles.alone}>
            {!isTablet && filters}
            {!hasSide && record}
            {!hasResults && <NoMatches overview={overview} />}
            {hasPanes && (
              <Segments
                label={t`Stats`}
                options={optionsFrom(PANES, paneName)}
                value={pane}
                onChange={setPane}
              />
            )}
            {pane === 'fours' && <Fours overview={overview} />}
            {pane === 'goals' && <Goals overview={overview} />}
            {hasTable && !hasSide && chart}
            {hasTable && table.title}
          </Stack>
          <View>{hasTable && table.head}</View>
          {hasTable && table.body}
        </ScrollView>
      </Row>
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
  page: { flex: 1 },
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.sm },
  alone: { flexGrow: 1 },
});

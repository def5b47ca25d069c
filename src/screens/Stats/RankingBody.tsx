import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard, Row, space, Stack } from '../../design-system';
import type { StatsOverview } from '../../engine/stats/overview';
import { rankPlayers, type Measure } from '../../engine/stats/rankings';
import { coverageNote } from '../../presenters/results';
import { littleTimeNote, measuresKey } from '../../presenters/season/rankings';
import { Note } from './Note';
import { RankRow } from './RankRow';
import { useTableStyles, type TableLayout } from './tableStyles';

type Props = TableLayout & {
  overview: StatsOverview;
  onOpen: (playerId: string) => void;
};

const rowsOf = ({ players, enoughMs }: StatsOverview, by: Measure) =>
  rankPlayers(players, by, enoughMs);

const RankRows = memo(
  ({ overview, from, to, ...table }: Props & { from?: number; to?: number }) =>
    rowsOf(overview, table.sortedBy)
      .slice(from, to)
      .map((ranked, index) => <RankRow key={index} {...ranked} {...table} />),
);

const Notes = memo(({ overview, sortedBy, measures }: Props) => {
  const { record, enoughMs } = overview;
  return (
    <Stack gap="xs" style={styles.notes}>
      {rowsOf(overview, sortedBy).some(
        ({ hasLittleTime }) => hasLittleTime,
      ) && <Note text={littleTimeNote(enoughMs)} />}
      <Note text={coverageNote(record.timed, record.results.length)} />
      <Note text={measuresKey(measures)} />
    </Stack>
  );
});

/** New figures come while the top of the page is in view, and it does not wait for the rows below. */
export function RankingBody({
  rowsInView,
  ...table
}: Props & { rowsInView: number }) {
  const earlier = useDeferredValue<StatsOverview | null>(table.overview, null);
  const { measures, sortedBy, nameWidth } = table;
  const { sorted } = useTableStyles();
  const before = measures.indexOf(sortedBy);
  return (
    <View>
      <ListCard continues>
        <View>
          <Row
            align="stretch"
            style={[StyleSheet.absoluteFill, { left: nameWidth }]}
          >
            <View style={{ flex: before }} />
            <Stack fill style={sorted} />
            <View style={{ flex: measures.length - before - 1 }} />
          </Row>
          <RankRows {...table} to={rowsInView} />
          {earlier && (
            <RankRows {...table} overview={earlier} from={rowsInView} />
          )}
        </View>
      </ListCard>
      {earlier && <Notes {...table} overview={earlier} />}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { paddingTop: space.sm } });

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCardSlice, space, Stack } from '../../design-system';
import type { StatsOverview } from '../../engine/stats/overview';
import { rankPlayers } from '../../engine/stats/rankings';
import { coverageNote } from '../../presenters/results';
import { littleTimeNote, measuresKey } from '../../presenters/season/rankings';
import { Note } from './Note';
import { RankRow } from './RankRow';
import type { TableLayout } from './tableStyles';

type Props = TableLayout & {
  overview: StatsOverview;
  onOpen: (playerId: string) => void;
};

export const RankingBody = memo(({ overview, ...table }: Props) => {
  const { players, record, enoughMs } = overview;
  const rows = rankPlayers(players, table.sortedBy, enoughMs);
  return (
    <View>
      {rows.map((ranked, index) => (
        <ListCardSlice
          key={index}
          isFirst={false}
          isLast={index === rows.length - 1}
        >
          <RankRow {...ranked} {...table} />
        </ListCardSlice>
      ))}
      <Stack gap="xs" style={styles.notes}>
        {rows.some(({ hasLittleTime }) => hasLittleTime) && (
          <Note text={littleTimeNote(enoughMs)} />
        )}
        <Note text={coverageNote(record.timed, record.results.length)} />
        <Note text={measuresKey(table.measures)} />
      </Stack>
    </View>
  );
});

const styles = StyleSheet.create({ notes: { paddingTop: space.sm } });

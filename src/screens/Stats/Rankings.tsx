import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  ListCardSlice,
  makeStyles,
  Section,
  size,
  space,
  Text,
} from '../../design-system';
import { rankPlayers, type Measure } from '../../engine/stats/rankings';
import type { PlayerTotals } from '../../engine/stats/totals';
import { measureNoun } from '../../presenters/stats';
import { RankingHead, rankingKey } from './RankingHead';
import { RankRow } from './RankRow';
import { FIGURES_WIDTH } from './tableStyles';

/** The least that a rank and a name need beside the figures. */
const NAME_WIDTH = 170;
const MARGIN_AND_FRAME = space.lg + size.frame;
const HEAD_INDEX = [1];

type Props = {
  players: PlayerTotals[];
  width: number;
  /** What the table's figures leave out. */
  note?: string;
  /** What scrolls with the table, above it. */
  children?: ReactNode;
};

/** The player table, on a page of its own so that its heading can stay in view. */
export function Rankings({ players, width, note, children }: Props) {
  const styles = useStyles();
  const [sortedBy, setSortedBy] = useState<Measure>('goals');
  const room = width - 2 * MARGIN_AND_FRAME;
  const layout = { sortedBy, isStacked: room < FIGURES_WIDTH + NAME_WIDTH };
  const edges = room < FIGURES_WIDTH && styles.edgeToEdge;
  const hasTable = players.length > 0;
  return (
    <ScrollView
      tabIndex={0}
      stickyHeaderIndices={hasTable ? HEAD_INDEX : undefined}
      style={styles.page}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.above, !hasTable && styles.alone]}>
        {children}
        {hasTable && (
          <Section title={t`Ranked by ${measureNoun(sortedBy)} · tap a column`}>
            {note && (
              <Text variant="caption" color="textSecond">
                {note}
              </Text>
            )}
          </Section>
        )}
      </View>
      {hasTable && (
        <View style={[styles.head, edges]}>
          <ListCardSlice isFirst isLast={false}>
            <RankingHead {...layout} onSort={setSortedBy} />
          </ListCardSlice>
        </View>
      )}
      <View style={edges}>
        {rankPlayers(players, sortedBy).map((ranked, index) => (
          <ListCardSlice
            key={index}
            isFirst={false}
            isLast={index === players.length - 1}
          >
            <RankRow {...ranked} {...layout} />
          </ListCardSlice>
        ))}
      </View>
      {hasTable && (
        <Text variant="caption" color="textSecond" style={styles.key}>
          {rankingKey()}
        </Text>
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(colors => ({
  page: { flex: 1 },
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.sm },
  above: { gap: space.lg, paddingBottom: space.sm },
  alone: { flexGrow: 1 },
  edgeToEdge: { marginHorizontal: -MARGIN_AND_FRAME },
  // Rows pass under the heading's rounded corners.
  head: { backgroundColor: colors.page },
  key: { paddingTop: space.sm },
}));

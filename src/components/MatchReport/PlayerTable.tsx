import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import {
  ListCard,
  ListCardSlice,
  Stack,
  Text,
  useSize,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { playerLines, teamLine } from '../../engine/match/queries/playerLines';
import { rotationChart } from '../../presenters/charts/rotationChart';
import { columnsKey } from '../../presenters/playerTable';
import { unrankedGoalsNote } from '../../presenters/stats';
import { usePeople } from '../../store/matchHooks';
import { ChartDrawing } from './ChartDrawing';
import { HeadingRow, PlayerRow, tableLayout, TeamRow } from './tableRows';
import { useReportLayout } from './useReportLayout';

type Props = { record: MatchRecord };

/** What the headings and the rows must agree on. */
function useTable(record: MatchRecord) {
  const lines = playerLines(record, usePeople(record));
  const team = teamLine(record);
  const { hasTwoColumns } = useReportLayout();
  const { match } = record;
  const isRoomy = hasTwoColumns || Boolean(match.untimed);
  const { size, measured } = useSize({ width: 0, height: 0 });
  return {
    lines,
    team,
    layout: tableLayout(match, [...lines, team], isRoomy),
    hasChart: hasTwoColumns && team.playedMs > 0,
    chart: size.width > 0 && rotationChart(record, size.width),
    measured,
  };
}

/** Apart from the rows, since only a scroll view's own child can stay in view. */
export function PlayerTableHeading({ record }: Props) {
  const { layout, hasChart, chart, measured } = useTable(record);
  return (
    <ListCardSlice isFirst isLast={false}>
      <HeadingRow layout={layout}>
        {hasChart && (
          <View {...measured} style={styles.chart}>
            {chart && <ChartDrawing {...chart.scale} />}
          </View>
        )}
      </HeadingRow>
    </ListCardSlice>
  );
}

/** Everyone's figures. On a tablet each row goes on into that player's stints. */
export function PlayerTable({ record }: Props) {
  const { lines, team, layout, hasChart, chart, measured } = useTable(record);
  const note = unrankedGoalsNote(team);
  const { match } = record;
  const isTimed = !match.untimed;

  return (
    <Stack gap="sm">
      <ListCard continues role="table" aria-label={t`Players`}>
        {lines.map(line => (
          <PlayerRow
            key={line.person.id}
            line={line}
            layout={layout}
            matchId={match.id}
            hasStints={isTimed}
          >
            {hasChart && (
              <View style={styles.chart}>
                {chart && <ChartDrawing {...chart.trackOf(line)} />}
              </View>
            )}
          </PlayerRow>
        ))}
        <TeamRow counts={team} layout={layout}>
          {hasChart && <View {...measured} style={styles.chart} />}
        </TeamRow>
      </ListCard>
      {isTimed && (
        <Text variant="caption">{t`Tap a player to see or correct their stints.`}</Text>
      )}
      {note ? <Text variant="caption">{note}</Text> : null}
      <Text variant="caption" color="textSecond">
        {columnsKey(match)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ chart: { width: '34%', marginLeft: '2%' } });

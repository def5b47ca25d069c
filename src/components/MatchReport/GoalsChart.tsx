import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Text, useLayout, useSize } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import {
  goalsCaveat,
  goalsChart,
  goalsLegend,
  goalsSummary,
} from '../../presenters/charts/goalsChart';
import type { Cast } from '../../presenters/timeline';
import { ChartCard } from './ChartCard';
import { ChartDrawing } from './ChartDrawing';

type Props = { record: MatchRecord; cast: Cast };

function Plot({ record }: Pick<Props, 'record'>) {
  const height = useLayout().isTablet ? 200 : 144;
  const { size, measured } = useSize({ width: 0, height });
  return (
    <View {...measured} style={{ height }}>
      {size.width > 0 && (
        <ChartDrawing {...goalsChart(record, size.width, height)} />
      )}
    </View>
  );
}

export function GoalsChart({ record, cast }: Props) {
  const caveat = goalsCaveat(record);
  return (
    <ChartCard
      title={t`Goals over time`}
      summary={goalsSummary(record, cast)}
      legend={goalsLegend(cast)}
    >
      <Plot record={record} />
      {caveat ? (
        <Text variant="caption" color="textSecond" align="center">
          {caveat}
        </Text>
      ) : null}
    </ChartCard>
  );
}

import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { Row, Stack } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { useCast } from '../../store/matchHooks';
import { Timeline } from '../Timeline';
import { UndoButton } from '../UndoButton';
import { GoalsChart } from './GoalsChart';
import { Overview } from './Overview';
import { PlayerTable, PlayerTableHeading } from './PlayerTable';
import { ResultOverview } from './ResultOverview';
import { RotationChart } from './RotationChart';
import { useReportLayout } from './useReportLayout';

export type ReportPaneName = 'overview' | 'players' | 'timeline';

/** A result from memory has no order of play to tell. */
export const reportPanes = (
  isUntimed?: boolean,
): { value: ReportPaneName; label: string }[] => [
  { value: 'overview', label: t`Overview` },
  { value: 'players', label: t`Players` },
  ...(isUntimed ? [] : [{ value: 'timeline' as const, label: t`Timeline` }]),
];

/** On a tablet the charts stay beside the events, and follow each correction. */
function Story({ record }: { record: MatchRecord }) {
  const cast = useCast(record);
  const { hasTwoColumns } = useReportLayout();
  return (
    <Row gap="lg" align="top">
      {hasTwoColumns && (
        <Stack fill gap="md">
          <GoalsChart record={record} cast={cast} />
          <RotationChart record={record} people={cast.people} />
        </Stack>
      )}
      <Stack fill>
        <Timeline
          record={record}
          as="story"
          action={
            record.journal.length > 0 && (
              <UndoButton matchId={record.match.id} />
            )
          }
        />
      </Stack>
    </Row>
  );
}

const PANES = { overview: Overview, players: PlayerTable, timeline: Story };
const RESULT_PANES = { ...PANES, overview: ResultOverview };

type Props = { record: MatchRecord; pane: ReportPaneName };

/** The part of a pane that stays in view. */
export const PaneHeading = ({ record, pane }: Props) =>
  pane === 'players' && <PlayerTableHeading record={record} />;

export const ReportPane = memo(({ record, pane }: Props) => {
  const Pane = (record.match.untimed ? RESULT_PANES : PANES)[pane];
  return <Pane record={record} />;
});

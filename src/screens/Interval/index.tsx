import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { askToEnd } from '../../components/askToEnd';
import { explainRefusal } from '../../components/explainRefusal';
import { GuestModal } from '../../components/guests';
import { LineupBoard } from '../../components/LineupBoard';
import { BoardBench } from '../../components/LineupBoard/BoardBench';
import { BoardCourt } from '../../components/LineupBoard/BoardCourt';
import {
  LowMatchSlab,
  MatchSlab,
} from '../../components/MatchReport/MatchSlab';
import { ReportPage } from '../../components/MatchReport/ReportPage';
import {
  REPORT_PANES,
  ReportPane,
  type ReportPaneName,
} from '../../components/MatchReport/ReportPane';
import { PlayerEventKey } from '../../components/prompts/PlayerEventKey';
import { usePlayerEntry } from '../../components/prompts/usePlayerEntry';
import { UndoButton } from '../../components/UndoButton';
import {
  Button,
  Menu,
  Row,
  Segments,
  size,
  Stack,
  useLayout,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { startPeriod } from '../../engine/match/periods';
import { intervalName } from '../../engine/match/time';
import { useRun } from '../../store/matchHooks';
import { BesideRotation } from './BesideRotation';

const PANES = [{ value: 'lineup', label: 'Line-up' }, ...REPORT_PANES] as const;
const TABLET_SEAT_HEIGHT = 64;

/** The summary so far, with the board for the next period's line-up. */
export function Interval({ record }: { record: MatchRecord }) {
  const { id: matchId, currentPeriod, settingsSnapshot } = record.match;
  const run = useRun(matchId);
  const { isTablet, isLandscape } = useLayout();
  const { prompt, ...entry } = usePlayerEntry(record);
  const [pane, setPane] = useState<ReportPaneName | 'lineup'>('lineup');
  const [panel, setPanel] = useState<'menu' | 'guests'>();
  const close = () => setPanel(undefined);
  const isLineup = pane === 'lineup';
  const hasChartBeside = isTablet && isLandscape;
  // The slab changes with the pane only where that moves nothing else.
  const hasRoomForSlab = isTablet ? !isLandscape : isLandscape && !isLineup;
  const Slab = hasRoomForSlab ? MatchSlab : LowMatchSlab;

  const court = <BoardCourt record={record} style={styles.court} />;
  const bench = (
    <Stack gap={isTablet ? 'md' : 'sm'}>
      <BoardBench
        record={record}
        seatHeight={isTablet ? TABLET_SEAT_HEIGHT : size.control}
        onAddGuest={() => setPanel('guests')}
      />
      <Row gap="md">
        <PlayerEventKey {...entry} type="yellow" />
        <PlayerEventKey {...entry} type="red" />
        <UndoButton matchId={matchId} />
      </Row>
    </Stack>
  );
  const board = hasChartBeside ? (
    <BesideRotation record={record}>
      {court}
      {bench}
    </BesideRotation>
  ) : (
    court
  );

  return (
    <LineupBoard record={record} run={run}>
      <ReportPage
        title={intervalName(currentPeriod, settingsSnapshot)}
        onMore={() => setPanel('menu')}
        slab={<Slab record={record} />}
        segments={
          <Segments
            label="Interval"
            options={PANES}
            value={pane}
            onChange={setPane}
          />
        }
        aside={isLineup && !hasChartBeside && bench}
        mainButton={
          <Button
            label={`Start period ${currentPeriod + 1}`}
            tone="primary"
            icon="play"
            onPress={() => explainRefusal(run(startPeriod))}
          />
        }
      >
        {isLineup ? board : <ReportPane record={record} pane={pane} />}
      </ReportPage>
      {prompt}
      {panel === 'guests' && (
        <GuestModal record={record} run={run} onClose={close} />
      )}
      {panel === 'menu' && (
        <Menu
          title="Match"
          onClose={close}
          items={[
            {
              label: 'Guests and late arrivals',
              icon: 'addPerson',
              onPress: () => setPanel('guests'),
            },
            {
              label: 'End match',
              icon: 'stop',
              onPress: () => askToEnd(matchId, 'match'),
            },
          ]}
        />
      )}
    </LineupBoard>
  );
}

const styles = StyleSheet.create({ court: { flexGrow: 1 } });

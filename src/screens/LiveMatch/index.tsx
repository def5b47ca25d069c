import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { LineupBoard } from '../../components/LineupBoard';
import { BoardBench } from '../../components/LineupBoard/BoardBench';
import { BoardCourt } from '../../components/LineupBoard/BoardCourt';
import { Timeline } from '../../components/Timeline';
import { UndoButton } from '../../components/UndoButton';
import { LinkButton, Row, Stack, useLayout } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { useLeaveMatch } from '../../flows/useLeaveMatch';
import { useClockTicks, useRun } from '../../store/matchHooks';
import { CourtNotices } from './CourtNotices';
import { EventPad } from './EventPad';
import { GoalBanner } from './GoalBanner';
import { LatestAction } from './LatestAction';
import { LiveLayout, useLiveMeasures } from './LiveLayout';
import { LiveOverlays, useOverlayControls } from './LiveOverlays';
import { Scoreboard, type Fixture } from './Scoreboard';
import { WithRecord, WithRecordNext } from './WithRecord';

/** Drawn once. Each part follows the match by itself. */
const LiveScreen = memo((fixture: Fixture) => {
  const { matchId } = fixture;
  const run = useRun(matchId);
  const leave = useLeaveMatch();
  const { isTablet } = useLayout();
  const { seatHeight, keyHeight, gap } = useLiveMeasures();
  const [overlays, open] = useOverlayControls();

  const layout = (
    <LiveLayout
      scoreboard={style => (
        <Scoreboard
          {...fixture}
          onBack={leave}
          onMore={open.menu}
          onAdjust={open.clock}
          style={style}
        />
      )}
      court={
        <Stack fill>
          <WithRecord matchId={matchId}>
            {record => <BoardCourt record={record} style={styles.court} />}
          </WithRecord>
          <CourtNotices {...fixture} />
          <WithRecordNext matchId={matchId}>
            {record => <GoalBanner record={record} />}
          </WithRecordNext>
        </Stack>
      }
      bench={
        <WithRecord matchId={matchId}>
          {record => (
            <BoardBench
              record={record}
              seatHeight={seatHeight}
              onAddGuest={open.guest}
            />
          )}
        </WithRecord>
      }
      strip={
        <Row gap="xs">
          <WithRecordNext matchId={matchId}>
            {record => (
              <LatestAction record={record} onEditGuest={open.guest} />
            )}
          </WithRecordNext>
          <UndoButton matchId={matchId} />
          {!isTablet && (
            <LinkButton label={t`Log`} icon="log" onPress={open.log} />
          )}
        </Row>
      }
      pad={
        <EventPad
          {...open.entry}
          matchId={matchId}
          keyHeight={keyHeight}
          gap={gap}
          onSub={open.sub}
        />
      }
      log={
        <WithRecordNext matchId={matchId}>
          {record => <Timeline record={record} as="log" scrolls />}
        </WithRecordNext>
      }
    />
  );
  return (
    <WithRecord matchId={matchId}>
      {record => (
        <LineupBoard record={record} run={run}>
          {layout}
          <LiveOverlays record={record} ref={overlays} />
        </LineupBoard>
      )}
    </WithRecord>
  );
});

export function LiveMatch({ record }: { record: MatchRecord }) {
  const { id, teamId, opponentId } = record.match;
  useClockTicks(record);
  return <LiveScreen matchId={id} teamId={teamId} opponentId={opponentId} />;
}

const styles = StyleSheet.create({ court: { flex: 1 } });

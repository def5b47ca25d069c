import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { LineupBoard } from '../../components/LineupBoard';
import { BoardBench } from '../../components/LineupBoard/BoardBench';
import { BoardCourt } from '../../components/LineupBoard/BoardCourt';
import {
  momentNow,
  usePlayerEntry,
} from '../../components/prompts/usePlayerEntry';
import { Timeline } from '../../components/Timeline';
import { UndoButton } from '../../components/UndoButton';
import { useLeaveMatch } from '../../components/useLeaveMatch';
import { LinkButton, Row, useLayout } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { Moment } from '../../engine/match/time';
import { useClockTicks, useRun } from '../../store/matchHooks';
import { CourtNotices } from './CourtNotices';
import { EventPad } from './EventPad';
import { GoalBanner } from './GoalBanner';
import { LatestAction } from './LatestAction';
import { LiveLayout, useLiveMeasures } from './LiveLayout';
import { LivePanels, type LivePanel } from './LivePanels';
import { Scoreboard } from './Scoreboard';
import { SubSheet } from './SubSheet';

export function LiveMatch({ record }: { record: MatchRecord }) {
  const { id: matchId, teamId, opponentId } = record.match;
  const run = useRun(matchId);
  const leave = useLeaveMatch();
  const { isTablet } = useLayout();
  const { seatHeight, keyHeight, gap } = useLiveMeasures();
  const { prompt, ...entry } = usePlayerEntry(record);
  const [panel, setPanel] = useState<LivePanel>();
  const [subAt, setSubAt] = useState<Moment>();
  const closeSub = useCallback(() => setSubAt(undefined), []);
  // The banner and the tablet's log can wait until the entry itself is on screen.
  const unhurried = useDeferredValue(record);
  const open = useMemo(
    () => ({
      menu: () => setPanel('menu'),
      clock: () => setPanel('clock'),
      sub: () => setSubAt(momentNow(matchId)),
      log: () => setPanel('log'),
      guest: (guestId?: string) => setPanel({ guestId }),
    }),
    [matchId],
  );
  useClockTicks(record);

  return (
    <LineupBoard record={record} run={run}>
      <LiveLayout
        scoreboard={style => (
          <Scoreboard
            record={record}
            onBack={leave}
            onMore={open.menu}
            onAdjust={open.clock}
            style={style}
          />
        )}
        court={
          <BoardCourt record={record} style={styles.court}>
            <CourtNotices
              matchId={matchId}
              teamId={teamId}
              opponentId={opponentId}
            />
            <GoalBanner record={unhurried} />
          </BoardCourt>
        }
        bench={
          <BoardBench
            record={record}
            seatHeight={seatHeight}
            onAddGuest={open.guest}
          />
        }
        strip={
          <Row gap="xs">
            <LatestAction record={record} onEditGuest={open.guest} />
            <UndoButton matchId={matchId} />
            {!isTablet && (
              <LinkButton label="Log" icon="log" onPress={open.log} />
            )}
          </Row>
        }
        pad={
          <EventPad
            {...entry}
            matchId={matchId}
            keyHeight={keyHeight}
            gap={gap}
            onSub={open.sub}
          />
        }
        log={<Timeline record={unhurried} as="log" scrolls />}
      />
      {prompt}
      <SubSheet record={record} at={subAt} onClose={closeSub} />
      <LivePanels record={record} panel={panel} onChange={setPanel} />
    </LineupBoard>
  );
}

const styles = StyleSheet.create({ court: { flex: 1 } });

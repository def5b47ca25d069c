import { t } from '@lingui/core/macro';
import { useState } from 'react';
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
import { Icon, size, Text, Touchable, useLayout } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { useLeaveMatch } from '../../flows/useLeaveMatch';
import { useClockTicks, useRun } from '../../store/matchHooks';
import { CourtNotices } from './CourtNotices';
import { EventPad } from './EventPad';
import { GoalBanner } from './GoalBanner';
import { LatestAction } from './LatestAction';
import { LiveLayout, useLiveMeasures } from './LiveLayout';
import { LivePanels, type LivePanel } from './LivePanels';
import { Scoreboard } from './Scoreboard';

export function LiveMatch({ record }: { record: MatchRecord }) {
  const { id: matchId, teamId, opponentId } = record.match;
  const fixture = { matchId, teamId, opponentId };
  const run = useRun(matchId);
  const leave = useLeaveMatch();
  const { isTablet, isLandscape } = useLayout();
  const { seatHeight } = useLiveMeasures();
  const { prompt, ask, enter } = usePlayerEntry(record);
  const [panel, open] = useState<LivePanel>();
  useClockTicks(record);

  function openSub() {
    const subAt = momentNow(matchId);
    open(opened => opened ?? (subAt && { subAt }));
  }

  return (
    <LineupBoard record={record} run={run}>
      <LiveLayout
        scoreboard={
          <Scoreboard
            {...fixture}
            onBack={leave}
            onMore={() => open('menu')}
            onAdjust={() => open('clock')}
          />
        }
        court={
          <>
            <BoardCourt record={record} style={styles.court} />
            <CourtNotices {...fixture} />
            <GoalBanner record={record} />
          </>
        }
        bench={
          <BoardBench
            record={record}
            seatHeight={seatHeight}
            isPaged={isLandscape}
            onAddGuest={() => open({})}
          />
        }
        strip={
          <>
            <LatestAction
              record={record}
              onEditGuest={guestId => open({ guestId })}
            />
            <UndoButton matchId={matchId} />
            {!isTablet && (
              <Touchable
                label={t`Log`}
                onPress={() => open('log')}
                style={styles.log}
              >
                <Icon name="log" color="action" />
                <Text
                  variant="tag"
                  color="action"
                  maxFontSizeMultiplier={1.1}
                >{t`Log`}</Text>
              </Touchable>
            )}
          </>
        }
        pad={
          <EventPad matchId={matchId} ask={ask} enter={enter} onSub={openSub} />
        }
        log={<Timeline record={record} as="log" scrolls />}
      />
      {prompt}
      <LivePanels record={record} panel={panel} onChange={open} />
    </LineupBoard>
  );
}

const styles = StyleSheet.create({
  court: { flex: 1 },
  log: {
    minWidth: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

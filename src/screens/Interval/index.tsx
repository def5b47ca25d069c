import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GuestModal } from '../../components/guests/GuestModal';
import { LineupBoard } from '../../components/LineupBoard';
import { BoardBench } from '../../components/LineupBoard/BoardBench';
import { BoardCourt } from '../../components/LineupBoard/BoardCourt';
import {
  formatItem,
  tiebreakItems,
} from '../../components/MatchFormat/menuItems';
import {
  LowMatchSlab,
  MatchSlab,
} from '../../components/MatchReport/MatchSlab';
import { ReportPage } from '../../components/MatchReport/ReportPage';
import {
  PaneHeading,
  ReportPane,
  reportPanes,
  type ReportPaneName,
} from '../../components/MatchReport/ReportPane';
import { PlayerEventKey } from '../../components/prompts/PlayerEventKey';
import { usePlayerEntry } from '../../components/prompts/usePlayerEntry';
import { RedoButton } from '../../components/RedoButton';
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
import { startedExtraTime } from '../../domain/periods';
import { startPeriod } from '../../engine/match/commands/periods';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { askToEnd } from '../../flows/askToEnd';
import {
  intervalName,
  periodsInWords,
  startLabel,
} from '../../presenters/periods';
import { useRun } from '../../store/matchHooks';
import { BesideRotation } from './BesideRotation';

const TABLET_SEAT_HEIGHT = 64;

/** The summary so far, with the board for the next period's line-up. */
export function Interval({ record }: { record: MatchRecord }) {
  const { id: matchId, currentPeriod } = record.match;
  const run = useRun(matchId);
  const { isTablet, isLandscape } = useLayout();
  const { prompt, ...entry } = usePlayerEntry(record);
  const [pane, setPane] = useState<ReportPaneName | 'lineup'>('lineup');
  const [panel, setPanel] = useState<'menu' | 'guests'>();
  const close = () => setPanel(undefined);
  const comingExtraTime = startedExtraTime(record.match)
    ? undefined
    : record.match.extraTime;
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
      <Row wrap gap="sm" style={styles.actions}>
        <Row gap="sm" style={styles.cards}>
          <PlayerEventKey {...entry} type="yellow" />
          <PlayerEventKey {...entry} type="red" />
        </Row>
        <Row gap="xs">
          <RedoButton record={record} />
          <UndoButton matchId={matchId} />
        </Row>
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
        title={intervalName(currentPeriod, record.match)}
        onMore={() => setPanel('menu')}
        slab={<Slab record={record} />}
        segments={
          <Segments
            label={t`Interval`}
            options={[{ value: 'lineup', label: t`Line-up` }, ...reportPanes()]}
            value={pane}
            onChange={setPane}
          />
        }
        heading={!isLineup && <PaneHeading record={record} pane={pane} />}
        aside={isLineup && !hasChartBeside && bench}
        mainButton={
          <Button
            label={startLabel(currentPeriod + 1, record.match)}
            note={comingExtraTime && periodsInWords(comingExtraTime)}
            tone="primary"
            icon="forward"
            onPress={() => acceptedOrTold(run(startPeriod))}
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
          title={t`Match`}
          onClose={close}
          items={[
            {
              label: t`Guests and late arrivals`,
              icon: 'addPerson',
              onPress: () => setPanel('guests'),
            },
            formatItem(record),
            ...tiebreakItems(record),
            {
              label: t`End match`,
              icon: 'stop',
              onPress: () => askToEnd(matchId, 'match'),
            },
          ]}
        />
      )}
    </LineupBoard>
  );
}

const styles = StyleSheet.create({
  court: { flexGrow: 1 },
  actions: { justifyContent: 'flex-end' },
  cards: { flexGrow: 1, flexBasis: 176 },
});

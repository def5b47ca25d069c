import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { askToEnd } from '../../components/askToEnd';
import { explainRefusal } from '../../components/explainRefusal';
import { GuestModal } from '../../components/guests';
import { LineupBoard } from '../../components/LineupBoard';
import { BoardBench } from '../../components/LineupBoard/BoardBench';
import { BoardCourt } from '../../components/LineupBoard/BoardCourt';
import { PlayerEventKey } from '../../components/prompts/PlayerEventKey';
import { usePlayerEntry } from '../../components/prompts/usePlayerEntry';
import { UndoButton } from '../../components/UndoButton';
import { useLeaveMatch } from '../../components/useLeaveMatch';
import { Button, Header, Row, Screen } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { startPeriod } from '../../engine/match/periods';
import { intervalName } from '../../engine/match/time';
import { useRun } from '../../store/matchHooks';

export function Interval({ record }: { record: MatchRecord }) {
  const { id: matchId, currentPeriod, settingsSnapshot } = record.match;
  const run = useRun(matchId);
  const leave = useLeaveMatch();
  const { prompt, ...entry } = usePlayerEntry(record);
  const [isAddingGuest, setAddingGuest] = useState(false);
  return (
    <LineupBoard record={record} run={run}>
      <Screen
        header={
          <Header
            title={intervalName(currentPeriod, settingsSnapshot)}
            onBack={leave}
          />
        }
        footer={
          <Row gap="md">
            <Button
              label="End match"
              flex={2}
              onPress={() => askToEnd(matchId, 'match')}
            />
            <Button
              label={`Start period ${currentPeriod + 1}`}
              tone="primary"
              icon="play"
              flex={3}
              onPress={() => explainRefusal(run(startPeriod))}
            />
          </Row>
        }
      >
        <BoardCourt record={record} style={styles.court} />
        <BoardBench
          record={record}
          seatHeight={48}
          onAddGuest={() => setAddingGuest(true)}
        />
        <Row gap="md">
          <PlayerEventKey {...entry} type="yellow" />
          <PlayerEventKey {...entry} type="red" />
          <UndoButton matchId={matchId} />
        </Row>
      </Screen>
      {prompt}
      {isAddingGuest && (
        <GuestModal
          record={record}
          run={run}
          onClose={() => setAddingGuest(false)}
        />
      )}
    </LineupBoard>
  );
}

const styles = StyleSheet.create({ court: { flex: 1 } });

import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { askToEnd } from '../../components/askToEnd';
import { explainRefusal } from '../../components/explainRefusal';
import {
  PlayerEventKey,
  type PlayerEntry,
} from '../../components/prompts/PlayerEventKey';
import { ClockToggle } from '../../components/prompts/ClockToggle';
import { Icon, Key, showError, size } from '../../design-system';
import { EVENT_LABELS } from '../../domain/labels';
import { hasTimeoutLeft } from '../../engine/match/advice';
import { isTimeout, sideOf } from '../../engine/match/events';
import { isTimeUp } from '../../engine/match/reading';
import { recordEvent } from '../../engine/match/recording';
import { NO_TIMEOUTS_LEFT } from '../../engine/match/revise';
import { matchRecord, runOnMatch } from '../../store/matches';
import { useTicking } from '../../store/matchHooks';

type TeamKeyProps = {
  matchId: string;
  type: 'oppGoal' | 'oppFoul' | 'timeout' | 'oppTimeout';
};

/** An event with no player: one tap records it. */
function TeamKey({ matchId, type }: TeamKeyProps) {
  const side = sideOf({ type });
  const explainLimit = () => {
    const record = matchRecord(matchId);
    if (record && isTimeout({ type }) && !hasTimeoutLeft(record, side)) {
      showError(NO_TIMEOUTS_LEFT);
    }
  };
  return (
    <Key
      label={EVENT_LABELS[type]}
      text={EVENT_LABELS[type].replace(' ', '\n')}
      tone={side === 'for' ? 'plain' : 'quiet'}
      onPress={() => explainRefusal(runOnMatch(matchId, recordEvent({ type })))}
      onEcho={explainLimit}
      style={styles.fill}
    />
  );
}

function ClockKey({ matchId }: { matchId: string }) {
  return useTicking(matchId, isTimeUp) ? (
    <Key
      label="End period"
      tone="signal"
      large
      onPress={() => askToEnd(matchId, 'period')}
      style={styles.fill}
    />
  ) : (
    <ClockToggle matchId={matchId} large style={styles.fill} />
  );
}

type Props = PlayerEntry & {
  matchId: string;
  keyHeight: number;
  gap: number;
  onSub: () => void;
};

/** The ten buttons and the clock's. It does not redraw when an event is entered. */
export const EventPad = memo(
  ({ matchId, keyHeight, gap, onSub, ...entry }: Props) => {
    const cell = (key: ReactNode, width: `${number}%` = '25%') => (
      <View style={{ width, height: keyHeight, paddingRight: gap }}>{key}</View>
    );
    return (
      <View
        style={[styles.pad, { rowGap: gap, marginRight: size.shadow - gap }]}
      >
        {cell(<PlayerEventKey {...entry} eager type="goal" />)}
        {cell(<PlayerEventKey {...entry} eager type="foul" />)}
        {cell(<PlayerEventKey {...entry} eager type="save" />)}
        {cell(<TeamKey matchId={matchId} type="oppGoal" />)}
        {cell(<PlayerEventKey {...entry} eager type="yellow" />)}
        {cell(<PlayerEventKey {...entry} eager type="red" />)}
        {cell(
          <Key
            label="Sub"
            eager
            mark={<Icon name="sub" size={18} />}
            onPress={onSub}
            style={styles.fill}
          />,
        )}
        {cell(<TeamKey matchId={matchId} type="oppFoul" />)}
        {cell(<TeamKey matchId={matchId} type="timeout" />)}
        {cell(<ClockKey matchId={matchId} />, '50%')}
        {cell(<TeamKey matchId={matchId} type="oppTimeout" />)}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: size.shadow },
  fill: { flex: 1 },
});

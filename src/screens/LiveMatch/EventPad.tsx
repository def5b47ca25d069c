import { msg, t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClockToggle } from '../../components/prompts/ClockToggle';
import {
  PlayerEventKey,
  type PlayerEntry,
} from '../../components/prompts/PlayerEventKey';
import { Icon, Key, size, useLayout } from '../../design-system';
import { isTimeout, sideOf } from '../../domain/eventKinds';
import { isLastPeriod } from '../../domain/periods';
import { recordEvent } from '../../engine/match/commands/recording';
import { NO_TIMEOUTS_LEFT } from '../../engine/match/commands/revise';
import { hasTimeoutLeft } from '../../engine/match/queries/advice';
import { isTimeUp } from '../../engine/match/queries/reading';
import { acceptedOrTold, showRefusal } from '../../flows/acceptedOrTold';
import { askToEnd, endLabel } from '../../flows/askToEnd';
import { wordsFor } from '../../i18n/phrases';
import { eventName } from '../../presenters/events';
import { matchRecord, runOnMatch } from '../../store/matches';
import { useMatchValue } from '../../store/matchHooks';
import { useLiveMeasures } from './LiveLayout';

type TeamKeyProps = {
  matchId: string;
  type: 'oppGoal' | 'oppFoul' | 'timeout' | 'oppTimeout';
};

/** As printed on each key, with its line break. */
const keyText = wordsFor<TeamKeyProps['type']>({
  oppGoal: msg`Opp.\ngoal`,
  oppFoul: msg`Opp.\nfoul`,
  timeout: msg({ message: 'Timeout', context: 'on its key' }),
  oppTimeout: msg`Opp.\ntimeout`,
});

/** An event with no player: one tap records it. */
function TeamKey({ matchId, type }: TeamKeyProps) {
  const side = sideOf({ type });
  const explainLimit = () => {
    const record = matchRecord(matchId);
    if (record && isTimeout({ type }) && !hasTimeoutLeft(record, side)) {
      showRefusal(NO_TIMEOUTS_LEFT);
    }
  };
  return (
    <Key
      label={eventName(type)}
      text={keyText(type)}
      narrow
      tone={side === 'for' ? 'plain' : 'quiet'}
      onPress={() => acceptedOrTold(runOnMatch(matchId, recordEvent({ type })))}
      onSwallowedTap={explainLimit}
      style={styles.fill}
    />
  );
}

function ClockKey({ matchId }: { matchId: string }) {
  const isLast = useMatchValue(matchId, ({ match }) => isLastPeriod(match));
  return useMatchValue(matchId, isTimeUp) ? (
    <Key
      label={endLabel(Boolean(isLast))}
      tone="signal"
      large
      narrow
      onPress={() => askToEnd(matchId, 'period')}
      style={styles.fill}
    />
  ) : (
    <ClockToggle matchId={matchId} large style={styles.fill} />
  );
}

type Props = PlayerEntry & {
  matchId: string;
  onSub: () => void;
};

/** The ten buttons and the clock's. */
export function EventPad({ matchId, onSub, ask, enter }: Props) {
  const { keyHeight, gap } = useLiveMeasures();
  const { isLow, isWide } = useLayout();
  const isBare = isLow && !isWide;
  const entry = { ask, enter, isBare };
  const cell = (key: ReactNode, width: `${number}%` = '25%') => (
    <View style={{ width, height: keyHeight, paddingRight: gap }}>{key}</View>
  );
  return (
    <View style={[styles.pad, { rowGap: gap, marginRight: size.shadow - gap }]}>
      {cell(<PlayerEventKey {...entry} type="goal" />)}
      {cell(<PlayerEventKey {...entry} type="foul" />)}
      {cell(<PlayerEventKey {...entry} type="save" />)}
      {cell(<TeamKey matchId={matchId} type="oppGoal" />)}
      {cell(<PlayerEventKey {...entry} type="yellow" />)}
      {cell(<PlayerEventKey {...entry} type="red" />)}
      {cell(
        <Key
          label={t`Sub`}
          mark={!isBare && <Icon name="sub" size={18} />}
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
}

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: size.shadow },
  fill: { flex: 1 },
});

import { memo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Key } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { pauseClock, startClock } from '../../engine/match/clock';
import { phaseOf } from '../../engine/match/reading';
import { runOnMatch } from '../../store/matches';
import { useTicking } from '../../store/matchHooks';
import { explainRefusal } from '../explainRefusal';

type Props = {
  matchId: string;
  large?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const ClockToggle = memo(({ matchId, large, style }: Props) => {
  const isRunning = useTicking(matchId, ({ match }) => match.clockRunning);
  const verb = isRunning ? 'Pause' : 'Start';
  return (
    <Key
      label={`${verb} clock`}
      text={large ? undefined : verb}
      tone={isRunning ? 'slab' : 'signal'}
      large={large}
      mark={
        <Icon
          name={isRunning ? 'pause' : 'play'}
          size={large ? 20 : 16}
          color={isRunning ? 'onSlab' : 'ink'}
        />
      }
      onPress={() =>
        explainRefusal(runOnMatch(matchId, isRunning ? pauseClock : startClock))
      }
      style={style}
    />
  );
});

/** For a prompt's heading, so that the clock is in reach wherever a period is being played. */
export const PromptClock = ({ record }: { record: MatchRecord }) =>
  phaseOf(record) === 'playing' && (
    <ClockToggle matchId={record.match.id} style={styles.small} />
  );

const styles = StyleSheet.create({ small: { width: 84 } });

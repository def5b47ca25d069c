import { t } from '@lingui/core/macro';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Key } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { pauseClock, startClock } from '../../engine/match/commands/clock';
import { phaseOf } from '../../engine/match/queries/reading';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { runOnMatch } from '../../store/matches';
import { useMatchValue } from '../../store/matchHooks';

type Props = {
  matchId: string;
  large?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ClockToggle({ matchId, large, style }: Props) {
  const isRunning = useMatchValue(matchId, ({ match }) => match.clockRunning);
  const verb = isRunning ? t`Pause` : t`Start`;
  return (
    <Key
      label={isRunning ? t`Pause clock` : t`Start clock`}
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
        acceptedOrTold(runOnMatch(matchId, isRunning ? pauseClock : startClock))
      }
      style={style}
    />
  );
}

/** For a prompt's heading, so that the clock is in reach wherever a period is being played. */
export const PromptClock = ({ record }: { record: MatchRecord }) =>
  phaseOf(record) === 'playing' && (
    <ClockToggle matchId={record.match.id} style={styles.small} />
  );

const styles = StyleSheet.create({ small: { width: 84 } });

import { t } from '@lingui/core/macro';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Key, space, Tag } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { pauseClock, startClock } from '../../engine/match/commands/clock';
import { isTimeUp, phaseOf } from '../../engine/match/queries/reading';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { runOnMatch } from '../../store/matches';
import { useMatchValue } from '../../store/matchHooks';

type Props = {
  matchId: string;
  large?: boolean;
  /** Called once the clock has been started. */
  onStart?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function ClockToggle({ matchId, large, onStart, style }: Props) {
  const isRunning = useMatchValue(matchId, ({ match }) => match.clockRunning);
  function toggle() {
    const outcome = runOnMatch(matchId, isRunning ? pauseClock : startClock);
    if (acceptedOrTold(outcome) && !isRunning) {
      onStart?.();
    }
  }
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
      onPress={toggle}
      style={style}
    />
  );
}

/** For a prompt's heading, so that the clock is in reach wherever a period is being played. */
export function PromptClock({
  record,
  onStart,
}: { record: MatchRecord } & Pick<Props, 'onStart'>) {
  const matchId = record.match.id;
  const hasRunOut = useMatchValue(matchId, isTimeUp);
  return (
    phaseOf(record) === 'playing' &&
    (hasRunOut ? (
      <Tag label={t`Time is up`} fill="signal" color="ink" large />
    ) : (
      <ClockToggle matchId={matchId} onStart={onStart} style={styles.small} />
    ))
  );
}

const styles = StyleSheet.create({
  small: { minWidth: 84, paddingHorizontal: space.xs },
});

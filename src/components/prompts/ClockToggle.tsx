import { memo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Key } from '../../design-system';
import { pauseClock, startClock } from '../../engine/match/clock';
import { runOnMatch } from '../../store/matches';
import { useTicking } from '../../store/matchHooks';
import { explainRefusal } from '../explainRefusal';

type Props = {
  matchId: string;
  /** The pad's own key; otherwise the small one in a prompt's heading. */
  large?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const ClockToggle = memo(
  ({ matchId, large, style = styles.small }: Props) => {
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
          explainRefusal(
            runOnMatch(matchId, isRunning ? pauseClock : startClock),
          )
        }
        style={style}
      />
    );
  },
);

const styles = StyleSheet.create({ small: { width: 84 } });

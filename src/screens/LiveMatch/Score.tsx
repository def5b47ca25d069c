import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { space, spring, Text, useLayout } from '../../design-system';
import { replay } from '../../engine/match/replay';
import { formatScore } from '../../presenters/figures';
import { useMatchValue } from '../../store/matchHooks';

/** The score, which pulses on a goal. */
export function Score({ matchId }: { matchId: string }) {
  const { isTablet } = useLayout();
  const ours = useMatchValue(matchId, record => replay(record).score.for) ?? 0;
  const theirs =
    useMatchValue(matchId, record => replay(record).score.against) ?? 0;
  const goals = ours + theirs;
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const pulsedAt = useRef(goals);
  useEffect(() => {
    if (goals > pulsedAt.current) {
      scale.set(
        withSequence(withTiming(1.22, { duration: 90 }), withSpring(1, spring)),
      );
    }
    pulsedAt.current = goals;
  }, [goals, scale]);
  return (
    <Animated.View style={pulse}>
      <Text
        variant="score"
        color="onSlab"
        testID="score"
        style={isTablet && styles.large}
      >
        {formatScore({ for: ours, against: theirs }, 'wide')}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  large: { fontSize: 68, lineHeight: 76, marginHorizontal: space.sm },
});

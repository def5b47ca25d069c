import { memo, useEffect, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { MatchClock } from '../../components/MatchClock';
import {
  Crest,
  IconButton,
  makeStyles,
  radius,
  Row,
  Slab,
  space,
  spring,
  Text,
  Touchable,
  useLayout,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { foulLevel } from '../../engine/match/advice';
import type { Side } from '../../engine/match/events';
import { latestPeriod, replay, type Tally } from '../../engine/match/replay';
import { periodName } from '../../engine/match/time';
import { useTeamIdentity } from '../../store/teams';
import { TeamCounters } from './TeamCounters';

const TeamBadge = memo(({ teamId, side }: { teamId: string; side: Side }) => {
  const styles = useStyles();
  const team = useTeamIdentity(teamId);
  const { isTablet, isLandscape } = useLayout();
  return (
    <Row
      fill
      gap="xs"
      style={[styles.badge, side === 'against' && styles.mirrored]}
    >
      <Crest team={team} size={isTablet ? 44 : 32} onSlab />
      <Text
        variant="title"
        color="onSlab"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={!isTablet && styles.code}
      >
        {isTablet && !isLandscape ? team.name : team.code}
      </Text>
    </Row>
  );
});

/** Pulses on a goal. */
const Score = memo((score: Tally) => {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const goals = score.for + score.against;
  const shownGoals = useRef(goals);
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  useEffect(() => {
    if (goals > shownGoals.current) {
      scale.set(
        withSequence(withTiming(1.22, { duration: 90 }), withSpring(1, spring)),
      );
    }
    shownGoals.current = goals;
  }, [goals, scale]);
  return (
    <Animated.View style={pulse}>
      <Text
        variant="score"
        color="onSlab"
        testID="score"
        style={isTablet && styles.tabletScore}
      >
        {score.for} – {score.against}
      </Text>
    </Animated.View>
  );
});

type ClockProps = {
  matchId: string;
  period: string;
  isRunning: boolean;
  onPress: () => void;
};

const ClockFace = memo(
  ({ matchId, period, isRunning, onPress }: ClockProps) => {
    const styles = useStyles();
    const { isTablet } = useLayout();
    return (
      <Touchable
        accessibilityHint="Adjusts the clock"
        onPress={onPress}
        style={styles.clockButton}
      >
        <Text
          variant="clock"
          color={isRunning ? 'signal' : 'ink'}
          testID="clock"
          style={[
            styles.clock,
            isTablet && styles.tabletClock,
            !isRunning && styles.paused,
          ]}
        >
          <MatchClock matchId={matchId} />
        </Text>
        <Text
          variant="tag"
          color={isRunning ? 'onSlabSecond' : 'signal'}
          maxFontSizeMultiplier={1}
        >
          {period} · {isRunning ? '± Adjust' : 'Paused ±'}
        </Text>
      </Touchable>
    );
  },
);

type Props = {
  record: MatchRecord;
  onBack: () => void;
  onMore: () => void;
  onAdjust: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Scoreboard({ record, onBack, onMore, onAdjust, style }: Props) {
  const styles = useStyles();
  const { match } = record;
  const rules = match.settingsSnapshot;
  const played = replay(record);
  const { fouls, timeouts } = latestPeriod(played);
  const counters = (side: Side) => (
    <TeamCounters
      side={side}
      fouls={fouls[side]}
      level={foulLevel(record, side)}
      threshold={rules.foulThreshold}
      timeouts={timeouts[side]}
      timeoutsAllowed={rules.timeouts}
    />
  );
  return (
    <Slab style={[styles.slab, style]}>
      <Row>
        <IconButton icon="back" label="Back" color="onSlab" onPress={onBack} />
        <Row fill gap="sm">
          <TeamBadge teamId={match.teamId} side="for" />
          <Score {...played.score} />
          <TeamBadge teamId={match.opponentId} side="against" />
        </Row>
        <IconButton icon="more" label="More" color="onSlab" onPress={onMore} />
      </Row>
      <Row style={styles.figures}>
        {counters('for')}
        <ClockFace
          matchId={match.id}
          period={periodName(match.currentPeriod, rules)}
          isRunning={match.clockRunning}
          onPress={onAdjust}
        />
        {counters('against')}
      </Row>
    </Slab>
  );
}

const useStyles = makeStyles(colors => ({
  slab: { padding: 0, paddingBottom: space.xs + 2 },
  badge: { justifyContent: 'flex-end' },
  mirrored: { flexDirection: 'row-reverse' },
  code: { fontSize: 20 },
  figures: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    marginTop: -3,
  },
  tabletScore: { fontSize: 68, lineHeight: 76, marginHorizontal: space.sm },
  tabletClock: { fontSize: 52, lineHeight: 58 },
  clockButton: { minWidth: 112, alignItems: 'center' },
  clock: {
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  paused: { backgroundColor: colors.signal },
}));

import { t } from '@lingui/core/macro';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MatchClock } from '../../components/MatchClock';
import {
  Crest,
  IconButton,
  makeStyles,
  radius,
  Row,
  Slab,
  space,
  Text,
  Touchable,
  useLayout,
} from '../../design-system';
import type { Side } from '../../domain/eventKinds';
import { shortPeriodName } from '../../presenters/periods';
import { useMatchValue } from '../../store/matchHooks';
import { useTeamIdentity } from '../../store/teams';
import { OpponentCountdowns } from './OpponentCountdowns';
import { Score } from './Score';
import { TeamCounters } from './TeamCounters';

export type Fixture = { matchId: string; teamId: string; opponentId: string };

type BadgeProps = { matchId: string; teamId: string; side: Side };

function TeamBadge({ matchId, teamId, side }: BadgeProps) {
  const styles = useStyles();
  const team = useTeamIdentity(teamId);
  const { isTablet, isLandscape, isWide } = useLayout();
  const hasRoomForCrest = isWide || !isLandscape;
  const name = (
    <Text
      variant="title"
      color="onSlab"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={!isTablet && styles.code}
    >
      {isTablet && !isLandscape ? team.name : team.code}
    </Text>
  );
  return (
    <Row
      fill
      gap="xs"
      style={[styles.badge, side === 'against' && styles.mirrored]}
    >
      {hasRoomForCrest && (
        <Crest team={team} size={isTablet ? 44 : 32} onSlab />
      )}
      {side === 'against' ? (
        <OpponentCountdowns matchId={matchId}>{name}</OpponentCountdowns>
      ) : (
        name
      )}
    </Row>
  );
}

function ClockFace({
  matchId,
  onPress,
}: {
  matchId: string;
  onPress: () => void;
}) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const isRunning = useMatchValue(matchId, ({ match }) => match.clockRunning);
  const period = useMatchValue(matchId, ({ match }) =>
    shortPeriodName(match.currentPeriod, match),
  );
  return (
    <Touchable
      accessibilityHint={t`Adjusts the clock`}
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
        {period} · {isRunning ? t`± Adjust` : t`Paused ±`}
      </Text>
    </Touchable>
  );
}

type Props = Fixture & {
  onBack: () => void;
  onMore: () => void;
  onAdjust: () => void;
};

export function Scoreboard({
  matchId,
  teamId,
  opponentId,
  onBack,
  onMore,
  onAdjust,
}: Props) {
  const styles = useStyles();
  const { isLandscape } = useLayout();
  const { top } = useSafeAreaInsets();
  return (
    <Slab
      style={[
        styles.slab,
        !isLandscape && [styles.toEdges, { paddingTop: top }],
      ]}
    >
      <Row>
        <IconButton
          icon="back"
          label={t`Back`}
          color="onSlab"
          onPress={onBack}
        />
        <Row fill gap="sm">
          <TeamBadge matchId={matchId} teamId={teamId} side="for" />
          <Score matchId={matchId} />
          <TeamBadge matchId={matchId} teamId={opponentId} side="against" />
        </Row>
        <IconButton
          icon="more"
          label={t`More`}
          color="onSlab"
          onPress={onMore}
        />
      </Row>
      <Row style={styles.figures}>
        <TeamCounters matchId={matchId} side="for" />
        <ClockFace matchId={matchId} onPress={onAdjust} />
        <TeamCounters matchId={matchId} side="against" />
      </Row>
    </Slab>
  );
}

const useStyles = makeStyles(colors => ({
  slab: { padding: 0, paddingBottom: space.xs + 2 },
  toEdges: { borderRadius: 0, borderWidth: 0 },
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
  clockButton: { minWidth: 112, alignItems: 'center' },
  clock: {
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  tabletClock: { fontSize: 52, lineHeight: 58 },
  paused: { backgroundColor: colors.signal },
}));

import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, space, Text } from '../../design-system';
import type { Side } from '../../domain/eventKinds';
import {
  freeKickAdvice,
  hasTooFewPlayers,
  isClockForgotten,
  isClockUnstarted,
  timeoutLeftMs,
} from '../../engine/match/queries/advice';
import { formatRemaining } from '../../presenters/figures';
import { useMatchValue } from '../../store/matchHooks';
import { useTeamIdentity } from '../../store/teams';
import type { Fixture } from './Scoreboard';

function Notice({
  tone,
  children,
}: {
  tone?: 'alarm' | 'standing';
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Text
      variant="button"
      color={tone === 'standing' ? 'amber' : 'ink'}
      align="center"
      role={tone === 'alarm' ? 'alert' : undefined}
      numberOfLines={3}
      maxFontSizeMultiplier={1}
      style={[styles.notice, tone && styles[tone]]}
    >
      {children}
    </Text>
  );
}

function TimeoutMinute({ matchId }: { matchId: string }) {
  const left = useMatchValue(matchId, (record, now) => {
    const ms = timeoutLeftMs(record, now);
    return ms && formatRemaining(ms);
  });
  return left ? <Notice>{t`Timeout ${left}`}</Notice> : null;
}

type FreeKickProps = {
  matchId: string;
  /** Whose fouls are counted. */
  side: Side;
  /** Who takes the kicks. */
  takersId: string;
};

function FreeKick({ matchId, side, takersId }: FreeKickProps) {
  const team = useTeamIdentity(takersId).code;
  const advice = useMatchValue(matchId, (record, now) =>
    freeKickAdvice(record, side, now),
  );
  if (advice === 'due') {
    return <Notice tone="alarm">{t`Direct free kick to ${team}`}</Notice>;
  }
  return (
    advice && (
      <Notice tone="standing">{t`Every foul: free kick to ${team}`}</Notice>
    )
  );
}

/** Warnings stand in the court's free corners, where they hide nothing and move nothing. */
export function CourtNotices({ matchId, teamId, opponentId }: Fixture) {
  const styles = useStyles();
  const isTooFew = useMatchValue(matchId, hasTooFewPlayers);
  const isUnstarted = useMatchValue(matchId, isClockUnstarted);
  const isForgotten = useMatchValue(matchId, isClockForgotten);
  return (
    <>
      <View style={[styles.corner, styles.left]}>
        {isTooFew && (
          <Notice tone="alarm">{t`Fewer than three on court`}</Notice>
        )}
        <FreeKick matchId={matchId} side="for" takersId={opponentId} />
        <TimeoutMinute matchId={matchId} />
      </View>
      <View style={[styles.corner, styles.right]}>
        {(isUnstarted || isForgotten) && (
          <Notice>
            {isForgotten
              ? t`The clock is stopped`
              : t`The clock has not started`}
          </Notice>
        )}
        <FreeKick matchId={matchId} side="against" takersId={teamId} />
      </View>
    </>
  );
}

const useStyles = makeStyles(colors => ({
  corner: {
    position: 'absolute',
    bottom: space.xs,
    width: '28%',
    maxWidth: 140,
    gap: space.xs,
    pointerEvents: 'none',
  },
  left: { left: space.xs },
  right: { right: space.xs },
  notice: {
    fontSize: 15,
    lineHeight: 16,
    letterSpacing: 0,
    paddingVertical: 3,
    paddingHorizontal: 2,
    borderWidth: size.frame,
    borderColor: colors.ink,
    borderRadius: radius.tag,
    backgroundColor: colors.signal,
    overflow: 'hidden',
  },
  alarm: { backgroundColor: colors.alarm },
  standing: { fontSize: 13, lineHeight: 14, backgroundColor: colors.ink },
}));

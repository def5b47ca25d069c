import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, space, Text } from '../../design-system';
import {
  foulLevel,
  hasTooFewPlayers,
  isClockForgotten,
  timeoutLeftMs,
} from '../../engine/match/queries/advice';
import { formatRemaining } from '../../presenters/figures';
import { useMatchValue } from '../../store/matchHooks';
import { useTeamIdentity } from '../../store/teams';
import type { Fixture } from './Scoreboard';

function Notice({
  isAlarm,
  children,
}: {
  isAlarm?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Text
      variant="button"
      color="ink"
      align="center"
      role={isAlarm ? 'alert' : undefined}
      numberOfLines={3}
      maxFontSizeMultiplier={1}
      style={[styles.notice, isAlarm && styles.alarm]}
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

const freeKickTo = (team: string) => t`Direct free kick to ${team}`;

/** Warnings stand in the court's free corners, where they hide nothing and move nothing. */
export function CourtNotices({ matchId, teamId, opponentId }: Fixture) {
  const styles = useStyles();
  const team = useTeamIdentity(teamId).code;
  const opponent = useTeamIdentity(opponentId).code;
  const areWeOver = useMatchValue(
    matchId,
    record => foulLevel(record, 'for') === 'above',
  );
  const areTheyOver = useMatchValue(
    matchId,
    record => foulLevel(record, 'against') === 'above',
  );
  const isTooFew = useMatchValue(matchId, hasTooFewPlayers);
  const isForgotten = useMatchValue(matchId, isClockForgotten);
  return (
    <>
      <View style={[styles.corner, styles.left]}>
        {isTooFew && <Notice isAlarm>{t`Fewer than three on court`}</Notice>}
        {areWeOver && <Notice isAlarm>{freeKickTo(opponent)}</Notice>}
        <TimeoutMinute matchId={matchId} />
      </View>
      <View style={[styles.corner, styles.right]}>
        {isForgotten && <Notice>{t`The clock is stopped`}</Notice>}
        {areTheyOver && <Notice isAlarm>{freeKickTo(team)}</Notice>}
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
}));

import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { MatchClock } from '../../components/MatchClock';
import {
  Icon,
  makeStyles,
  radius,
  ScoreSlab,
  size,
  space,
  Text,
  Touchable,
} from '../../design-system';
import type { Match, MatchRecord } from '../../domain/match';
import { phaseOf } from '../../engine/match/reading';
import { replay } from '../../engine/match/replay';
import { intervalName, periodName } from '../../engine/match/time';
import { useClockTicks } from '../../store/matchHooks';
import { useTeamIdentity } from '../../store/teams';
import { useMatchInView } from './useMatchInView';

function TickingClock({ record }: { record: MatchRecord }) {
  useClockTicks(record);
  return (
    <>
      {' · '}
      <MatchClock matchId={record.match.id} />
      {!record.match.clockRunning && ' · Paused'}
    </>
  );
}

function Progress({ record }: { record: MatchRecord }) {
  const isInView = useIsFocused();
  const { currentPeriod, settingsSnapshot } = record.match;
  if (phaseOf(record) === 'interval') {
    return ` · ${intervalName(currentPeriod, settingsSnapshot)}`;
  }
  return (
    <>
      {` · ${periodName(currentPeriod, settingsSnapshot)}`}
      {isInView && <TickingClock record={record} />}
    </>
  );
}

type Props = {
  match: Match;
  /** The first live match has the screen's green button. */
  isFirst: boolean;
  onPress: (match: Match) => void;
};

/** A match in progress. The whole card is one button. */
export const LiveCard = memo(({ match, isFirst, onPress }: Props) => {
  const styles = useStyles();
  const record = useMatchInView(match.id);
  const team = useTeamIdentity(match.teamId);
  const opponent = useTeamIdentity(match.opponentId);
  const score = record
    ? replay(record).score
    : { for: match.scoreFor, against: match.scoreAgainst };
  return (
    <Touchable
      testID="match-row"
      label={`Live: ${team.name} ${score.for}, ${opponent.name} ${score.against}. Back to the match`}
      onPress={() => onPress(match)}
    >
      <ScoreSlab
        isLive
        heading={<>Live{record && <Progress record={record} />}</>}
        team={team}
        opponent={opponent}
        score={score}
      >
        <View style={[styles.button, isFirst && styles.green]}>
          <Text variant="button" color="ink">
            Back to the match
          </Text>
          <Icon name="forward" color="ink" />
        </View>
      </ScoreSlab>
    </Touchable>
  );
});

const useStyles = makeStyles(colors => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginTop: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.onSlab,
  },
  green: { backgroundColor: colors.actionOnSlab },
}));

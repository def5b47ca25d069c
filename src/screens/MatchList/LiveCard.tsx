import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useMatchInView } from '../../components/history/useMatchInView';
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
import { phaseOf } from '../../engine/match/queries/reading';
import { storedScore } from '../../engine/match/queries/result';
import { replay } from '../../engine/match/replay';
import { formatScore } from '../../presenters/figures';
import { penaltiesLine } from '../../presenters/penalties';
import { intervalName, periodName } from '../../presenters/periods';
import { useClockTicks } from '../../store/matchHooks';
import { useTeamIdentity } from '../../store/teams';

/** At least. */
export const LIVE_CARD_HEIGHT = 190;

function TickingClock({ record }: { record: MatchRecord }) {
  useClockTicks(record);
  return (
    <>
      {' · '}
      <MatchClock matchId={record.match.id} />
      {!record.match.clockRunning && ` · ${t`Paused`}`}
    </>
  );
}

function Progress({ record }: { record: MatchRecord }) {
  const isInView = useIsFocused();
  const { match } = record;
  if (phaseOf(record) === 'shootout') {
    return ` · ${penaltiesLine(match) ?? t`Penalties`}`;
  }
  if (phaseOf(record) === 'interval') {
    return ` · ${intervalName(match.currentPeriod, match)}`;
  }
  return (
    <>
      {` · ${periodName(match.currentPeriod, match)}`}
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
  const score = record ? replay(record).score : storedScore(match);
  return (
    <Touchable
      testID="match-row"
      label={t`Live: ${team.name} ${score.for}, ${opponent.name} ${score.against}. Back to the match`}
      onPress={() => onPress(match)}
    >
      <ScoreSlab
        isLive
        heading={
          <>
            {t`Live`}
            {record && <Progress record={record} />}
          </>
        }
        team={team}
        opponent={opponent}
        score={formatScore(score, 'wide')}
      >
        <View style={[styles.button, isFirst && styles.green]}>
          <Text variant="button" color="ink">{t`Back to the match`}</Text>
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

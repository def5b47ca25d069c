import { t } from '@lingui/core/macro';
import isEqual from 'fast-deep-equal';
import compact from 'lodash/compact';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Crest,
  Row,
  ScoreSlab,
  Slab,
  space,
  Text,
  useLayout,
} from '../../design-system';
import type { Match, MatchRecord } from '../../domain/match';
import { replay } from '../../engine/match/replay';
import { penaltiesOf } from '../../engine/shootout/standing';
import { formatScore } from '../../presenters/figures';
import { fixtureLine, periodScores } from '../../presenters/matchFacts';
import { periodName } from '../../presenters/periods';
import { verdictOf } from '../../presenters/verdict';
import { useTeamIdentity } from '../../store/teams';

const RESULT_INKS = {
  win: 'actionOnSlab',
  draw: 'onSlab',
  loss: 'alarm',
} as const;

/** More periods than this have their names above their scores. */
const MOST_IN_LINE = 3;

type Props = { record: MatchRecord };

function scoresByPeriod(record: MatchRecord) {
  const shootout = penaltiesOf(record.match);
  return compact<{ name: string; score: string; testID?: string }>([
    ...periodScores(record),
    shootout && {
      name: t`Penalties`,
      score: formatScore(shootout.score),
      testID: 'penalties',
    },
  ]);
}

type Periods = { periods: ReturnType<typeof scoresByPeriod> };

function PeriodScores({ periods }: Periods) {
  return periods.length > 0 ? (
    <Row wrap testID="period-scores" style={styles.periods}>
      {periods.map(({ name, score, testID }) => (
        <View
          key={name}
          style={periods.length > MOST_IN_LINE ? styles.stacked : styles.inLine}
        >
          <Text variant="tag" color="onSlabSecond">
            {name}
          </Text>
          <Text variant="figureSmall" color="onSlab" testID={testID}>
            {score}
          </Text>
        </View>
      ))}
    </Row>
  ) : null;
}

type Facts = Periods &
  Pick<Match, 'teamId' | 'opponentId'> & {
    verdict: ReturnType<typeof verdictOf>;
    /** The heading where there is no verdict yet. */
    standing: string;
    score: string;
    fixture: string;
  };

/** Most corrections change none of this. */
const FactsSlab = memo(({ verdict, ...facts }: Facts) => {
  return (
    <ScoreSlab
      heading={
        verdict ? (
          <>
            {verdict.when} ·{' '}
            <Text variant="eyebrow" color={RESULT_INKS[verdict.tone]}>
              {verdict.outcome}
            </Text>
          </>
        ) : (
          facts.standing
        )
      }
      isLive={!verdict}
      team={useTeamIdentity(facts.teamId)}
      opponent={useTeamIdentity(facts.opponentId)}
      score={facts.score}
      scoreTestID="score"
    >
      <PeriodScores periods={facts.periods} />
      <Text
        variant="caption"
        color="onSlabSecond"
        align="center"
        numberOfLines={3}
      >
        {facts.fixture}
      </Text>
    </ScoreSlab>
  );
}, isEqual);

/** The score of a match that is finished or at an interval. */
export function MatchSlab({ record }: Props) {
  const { match } = record;
  return (
    <FactsSlab
      teamId={match.teamId}
      opponentId={match.opponentId}
      verdict={verdictOf(record)}
      standing={t`${periodName(match.currentPeriod, match)} over`}
      score={formatScore(replay(record).score, 'wide')}
      periods={scoresByPeriod(record)}
      fixture={fixtureLine(match)}
    />
  );
}

/** The score in one line, where the court needs the height. */
export function LowMatchSlab({ record }: Props) {
  const team = useTeamIdentity(record.match.teamId);
  const opponent = useTeamIdentity(record.match.opponentId);
  const { score } = replay(record);
  const { isLow, isWide } = useLayout();
  const hasRoomForCrests = isWide || !isLow;
  const name = {
    variant: 'label',
    color: 'onSlab',
    numberOfLines: 2,
    maxFontSizeMultiplier: 1.1,
    style: styles.name,
  } as const;
  return (
    <Slab style={styles.low}>
      <Row gap="sm" style={styles.sides}>
        {hasRoomForCrests && <Crest team={team} onSlab />}
        <Text {...name}>{team.name}</Text>
        <Text variant="clock" color="onSlab" testID="score">
          {formatScore(score, 'wide')}
        </Text>
        <Text {...name} align="right">
          {opponent.name}
        </Text>
        {hasRoomForCrests && <Crest team={opponent} onSlab />}
      </Row>
      <PeriodScores periods={scoresByPeriod(record)} />
    </Slab>
  );
}

const styles = StyleSheet.create({
  periods: { justifyContent: 'center', columnGap: space.lg },
  inLine: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  stacked: { alignItems: 'center' },
  low: { paddingHorizontal: space.sm, paddingVertical: space.xs + 2 },
  sides: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  name: { flex: 1 },
});

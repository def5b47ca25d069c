import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Row, space, Text } from '../../design-system';
import type { Player } from '../../domain/team';
import type { Career } from '../../engine/stats/career';
import { MEASURES, type Measure } from '../../engine/stats/rankings';
import type { Totals } from '../../engine/stats/totals';
import { ageOn } from '../../engine/teams/birthDate';
import { dotted } from '../../i18n/phrases';
import { positionName } from '../../presenters/names';
import { coverageNote } from '../../presenters/results';
import {
  concededInWords,
  figuresInWords,
  figureText,
  measureName,
} from '../../presenters/season/rankings';
import { ageInWords, footInText } from '../../presenters/teams';

type Shown = Measure | 'conceded';

const OUTFIELD: Shown[] = [
  'matches',
  'minutes',
  'goals',
  'assists',
  'plusMinus',
];
const IN_GOAL: Shown[] = [
  'matches',
  'minutes',
  'saves',
  'conceded',
  'plusMinus',
];
/** With more digits than this between them, the figures are set smaller. */
const MOST_LARGE_DIGITS = 15;

const factsOf = ({ captain, position, foot, birthDate }: Player) =>
  dotted(
    captain && t`Captain`,
    position && positionName(position),
    foot && footInText(foot),
    birthDate && ageInWords(ageOn(Date.now(), birthDate)),
  );

function Figures({ totals, shown }: { totals: Totals; shown: Shown[] }) {
  const figures = shown.map(key =>
    key === 'conceded'
      ? { key, label: t`Conceded`, text: String(totals.conceded ?? '–') }
      : { key, label: measureName(key), text: figureText(totals, key) },
  );
  const isLong =
    figures.map(({ text }) => text).join('').length > MOST_LARGE_DIGITS;
  return (
    <Row gap="xs" wrap style={styles.figures}>
      {figures.map(({ key, label, text }) => (
        <View key={key} accessible style={styles.figure}>
          <Text
            variant={isLong ? 'figure' : 'display'}
            color="onSlab"
            testID={`total-${key}`}
          >
            {text}
          </Text>
          <Text variant="time" color="onSlabSecond">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

type Props = {
  career: Career;
  player: Player | undefined;
  /** None for someone who has yet to play. */
  totals: Totals | undefined;
};

/** Who a player is, their five main figures, and the rest in a line. */
export function PlayerBanner({
  career: { member, keepsGoal },
  player,
  totals,
}: Props) {
  const shown = keepsGoal ? IN_GOAL : OUTFIELD;
  const lines = totals
    ? [
        dotted(
          ...figuresInWords(
            totals,
            MEASURES.filter(measure => !shown.includes(measure)),
          ),
          !keepsGoal && concededInWords(totals),
        ),
        coverageNote(totals.timedMatches, totals.matches),
      ].filter(Boolean)
    : [];
  return (
    <Banner
      mark={
        member.number !== undefined && (
          <Text variant="score" color="signal">
            {member.number}
          </Text>
        )
      }
      title={player?.name ?? member.name}
      detail={player ? factsOf(player) || t`In the squad` : t`Former player`}
    >
      {totals && <Figures totals={totals} shown={shown} />}
      {lines.map(line => (
        <Text key={line} variant="caption" color="onSlabSecond" align="center">
          {line}
        </Text>
      ))}
    </Banner>
  );
}

const styles = StyleSheet.create({
  figures: { marginHorizontal: -space.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
});

import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { LinkButton, Row, ScoreSlab, space } from '../../design-system';
import { SIDES } from '../../domain/eventKinds';
import {
  scoreOf,
  stepScore,
  type Scoresheet,
  type SheetChange,
} from '../../engine/results/scoresheet';
import { formatScore } from '../../presenters/figures';
import { fixtureLine } from '../../presenters/matchFacts';
import { penaltiesLine } from '../../presenters/penalties';
import { useTeamIdentity } from '../../store/teams';
import { Counter } from './Counter';

type Props = {
  sheet: Scoresheet;
  onChange: (change: SheetChange) => void;
  onPenalties: () => void;
};

export function ResultSlab({ sheet, onChange, onPenalties }: Props) {
  const { match } = sheet.draft;
  const score = scoreOf(sheet);
  const sides = {
    for: useTeamIdentity(match.teamId),
    against: useTeamIdentity(match.opponentId),
  };
  return (
    <ScoreSlab
      heading={fixtureLine(match)}
      team={sides.for}
      opponent={sides.against}
      score={formatScore(score, 'wide')}
      scoreTestID="score"
    >
      <Row gap="md" style={styles.counters}>
        {SIDES.map(side => {
          const { name } = sides[side];
          return (
            <Counter
              key={side}
              onSlab
              value={score[side]}
              decrease={t`One goal fewer for ${name}`}
              increase={t`One goal more for ${name}`}
              onStep={by => onChange(stepScore(side, by))}
            />
          );
        })}
      </Row>
      <LinkButton
        label={penaltiesLine(match) ?? t`Penalties`}
        icon={match.shootout ? 'edit' : 'add'}
        color={match.shootout ? 'signal' : 'onSlabSecond'}
        onPress={onPenalties}
        style={styles.penalties}
      />
    </ScoreSlab>
  );
}

const styles = StyleSheet.create({
  counters: { justifyContent: 'center' },
  penalties: { marginTop: -space.sm, marginBottom: -space.md },
});

import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { space, Tag, Text } from '../../design-system';
import type { Match } from '../../domain/match';
import { resultOf, storedScore } from '../../engine/match/queries/result';
import { formatScore } from '../../presenters/figures';
import { ResultBadge } from './ResultBadge';

/** How a match stands, at the end of its row in a list. Whatever holds it says `standingInWords`. */
export function MatchStanding({ match }: { match: Match }) {
  if (match.status === 'setup') {
    return <Tag label={t`Draft`} large />;
  }
  const score = storedScore(match);
  return (
    <>
      <Text variant="figure" style={styles.score}>
        {formatScore(score)}
      </Text>
      {match.status === 'live' ? (
        <Tag label={t`Live`} fill="signal" color="ink" large />
      ) : (
        <ResultBadge result={resultOf(score)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ score: { marginRight: -space.xs } });

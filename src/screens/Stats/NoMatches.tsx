import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '../../design-system';
import type { StatsOverview } from '../../engine/stats/overview';

export function NoMatches({ overview }: { overview: StatsOverview }) {
  const { teamId } = overview.filter;
  const hasPlayed = overview.played.length > 0;
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t`No finished matches match these filters`}
      message={
        hasPlayed
          ? t`Change a filter, or clear them all.`
          : t`Finish a match, and the team’s record, top scorers and rankings start here.`
      }
    >
      {!hasPlayed && (
        <Button
          label={t`Set up a match`}
          tone="primary"
          icon="add"
          onPress={() => navigation.navigate('MatchSetup', { teamId })}
        />
      )}
    </EmptyState>
  );
}

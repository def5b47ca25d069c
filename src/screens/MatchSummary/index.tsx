import { Timeline } from '../../components/Timeline';
import { useLeaveMatch } from '../../components/useLeaveMatch';
import { Header, Screen } from '../../design-system';
import type { MatchRecord } from '../../domain/match';

export function MatchSummary({ record }: { record: MatchRecord }) {
  return (
    <Screen header={<Header title="Match summary" onBack={useLeaveMatch()} />}>
      <Timeline record={record} as="story" />
    </Screen>
  );
}

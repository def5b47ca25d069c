import { ReportPage } from '../../components/MatchReport/ReportPage';
import { useSummary } from '../../components/MatchReport/useSummary';
import type { MatchRecord } from '../../domain/match';

export function MatchSummary({ record }: { record: MatchRecord }) {
  const { pane, panels, ...page } = useSummary(record);
  return (
    <>
      <ReportPage {...page}>{pane}</ReportPage>
      {panels}
    </>
  );
}

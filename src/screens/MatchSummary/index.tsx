import { useState } from 'react';
import { MatchSlab } from '../../components/MatchReport/MatchSlab';
import { ReportPage } from '../../components/MatchReport/ReportPage';
import {
  REPORT_PANES,
  ReportPane,
  type ReportPaneName,
} from '../../components/MatchReport/ReportPane';
import { Segments } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { ExportPdfButton } from './ExportPdfButton';
import { SummaryPanels, type SummaryPanel } from './SummaryPanels';

export function MatchSummary({ record }: { record: MatchRecord }) {
  const [pane, setPane] = useState<ReportPaneName>('overview');
  const [panel, setPanel] = useState<SummaryPanel>();
  return (
    <>
      <ReportPage
        title="Match summary"
        onMore={() => setPanel('menu')}
        slab={<MatchSlab record={record} />}
        segments={
          <Segments
            label="Summary"
            options={REPORT_PANES}
            value={pane}
            onChange={setPane}
          />
        }
        mainButton={<ExportPdfButton record={record} />}
      >
        <ReportPane record={record} pane={pane} />
      </ReportPage>
      <SummaryPanels record={record} panel={panel} onChange={setPanel} />
    </>
  );
}

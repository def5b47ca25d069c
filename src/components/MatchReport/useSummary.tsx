import { useState } from 'react';
import { Segments } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { ExportPdfButton } from './ExportPdfButton';
import { MatchSlab } from './MatchSlab';
import { REPORT_PANES, ReportPane, type ReportPaneName } from './ReportPane';
import { SummaryPanels, type SummaryPanel } from './SummaryPanels';

/** The parts of a match's summary, for its own screen or for the pane beside the list. */
export function useSummary(record: MatchRecord) {
  const [pane, setPane] = useState<ReportPaneName>('overview');
  const [panel, setPanel] = useState<SummaryPanel>();
  return {
    title: 'Match summary',
    onMore: () => setPanel('menu'),
    slab: <MatchSlab record={record} />,
    segments: (
      <Segments
        label="Summary"
        options={REPORT_PANES}
        value={pane}
        onChange={setPane}
      />
    ),
    pane: <ReportPane record={record} pane={pane} />,
    mainButton: <ExportPdfButton record={record} />,
    panels: <SummaryPanels record={record} panel={panel} onChange={setPanel} />,
  };
}

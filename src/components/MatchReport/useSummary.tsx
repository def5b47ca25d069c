import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Segments } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { MatchSlab } from './MatchSlab';
import {
  PaneHeading,
  ReportPane,
  reportPanes,
  type ReportPaneName,
} from './ReportPane';
import { SummaryButtons } from './SummaryButtons';
import { SummaryPanels, type SummaryPanel } from './SummaryPanels';

/** The parts of a match's summary, for its own screen or for the pane beside the list. */
export function useSummary(record: MatchRecord) {
  const [pane, setPane] = useState<ReportPaneName>('overview');
  const [panel, setPanel] = useState<SummaryPanel>();
  return {
    title: t`Match summary`,
    onMore: () => setPanel('menu'),
    slab: <MatchSlab record={record} />,
    segments: (
      <Segments
        label={t`Summary`}
        options={reportPanes(record.match.untimed)}
        value={pane}
        onChange={setPane}
      />
    ),
    heading: <PaneHeading record={record} pane={pane} />,
    pane: <ReportPane record={record} pane={pane} />,
    mainButton: <SummaryButtons record={record} />,
    panels: <SummaryPanels record={record} panel={panel} onChange={setPanel} />,
  };
}

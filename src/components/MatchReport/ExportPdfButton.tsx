import { useState } from 'react';
import { ask, Button } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { usePeople } from '../../store/matchHooks';
import { useTeamIdentity } from '../../store/teams';

export function ExportPdfButton({ record }: { record: MatchRecord }) {
  const people = usePeople(record);
  const team = useTeamIdentity(record.match.teamId);
  const opponent = useTeamIdentity(record.match.opponentId);
  const [isBusy, setBusy] = useState(false);

  async function exportPdf() {
    setBusy(true);
    try {
      const { exportReport } = await import('../../report/exportReport');
      await exportReport({ record, people, team, opponent });
    } catch (error) {
      ask({
        title: 'The PDF could not be exported',
        message: (error as Error).message,
        confirm: 'Try again',
      }).then(answer => answer && exportPdf());
    } finally {
      setBusy(false);
    }
  }

  return (
    <Button
      label={isBusy ? 'Exporting PDF…' : 'Export PDF'}
      tone="primary"
      icon="share"
      busy={isBusy}
      onPress={exportPdf}
    />
  );
}

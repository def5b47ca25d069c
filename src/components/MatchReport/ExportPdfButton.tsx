import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Button } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { sendPdf } from '../../flows/files/sendPdf';
import { exportReport } from '../../pdf/exportReport';
import { usePeople } from '../../store/matchHooks';
import { useTeamIdentity } from '../../store/teams';

type Props = { record: MatchRecord; isRoomy: boolean };

export function ExportPdfButton({ record, isRoomy }: Props) {
  const people = usePeople(record);
  const team = useTeamIdentity(record.match.teamId);
  const opponent = useTeamIdentity(record.match.opponentId);
  const [isBusy, setBusy] = useState(false);

  const exportPdf = () =>
    sendPdf(() => exportReport({ record, people, team, opponent }), setBusy);

  return (
    <Button
      label={isBusy ? t`Exporting PDF…` : t`Export PDF`}
      tone="primary"
      text={isBusy && !isRoomy ? t`PDF` : undefined}
      icon={isRoomy ? 'share' : undefined}
      busy={isBusy}
      onPress={exportPdf}
    />
  );
}

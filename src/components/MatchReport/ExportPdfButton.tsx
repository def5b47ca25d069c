import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';
import { ask, Button } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { wordsFor } from '../../i18n/phrases';
import { exportReport } from '../../pdf/exportReport';
import { PdfFailure } from '../../platform/PdfFailure';
import { usePeople } from '../../store/matchHooks';
import { useTeamIdentity } from '../../store/teams';

const failureText = wordsFor<PdfFailure['code']>({
  tooSlow: msg`It took too long.`,
  notWritten: msg`The file was not written. The device may be full.`,
});

type Props = { record: MatchRecord; isRoomy: boolean };

export function ExportPdfButton({ record, isRoomy }: Props) {
  const people = usePeople(record);
  const team = useTeamIdentity(record.match.teamId);
  const opponent = useTeamIdentity(record.match.opponentId);
  const [isBusy, setBusy] = useState(false);

  async function exportPdf() {
    setBusy(true);
    try {
      await exportReport({ record, people, team, opponent });
    } catch (error) {
      ask({
        title: t`The PDF could not be exported`,
        message:
          error instanceof PdfFailure ? failureText(error.code) : undefined,
        confirm: t`Try again`,
      }).then(answer => answer && exportPdf());
    } finally {
      setBusy(false);
    }
  }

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

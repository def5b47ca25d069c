import { t } from '@lingui/core/macro';
import { showToast } from '../../design-system';
import type { StatsOverview } from '../../engine/stats/overview';
import { seasonReport } from '../../pdf/seasonReport';
import { exportPdf, PAPER } from '../../platform/pdf';
import { fileSlug } from '../../presenters/fileName';
import { matchesCsv, playersCsv } from '../../presenters/season/csv';
import { fileStem, type Season } from '../../presenters/season/season';
import { teamIdentity } from '../../store/teams';
import { sendFile } from './sendFile';
import { sendPdf } from './sendPdf';

const seasonOf = (overview: StatsOverview): Season => ({
  overview,
  teamOf: (teamId = '') => teamIdentity(teamId),
});

export async function exportTable(
  table: 'players' | 'matches',
  overview: StatsOverview,
) {
  const season = seasonOf(overview);
  const { title, noun, csvOf } = {
    players: { title: t`Players as CSV`, noun: t`Players`, csvOf: playersCsv },
    matches: { title: t`Matches as CSV`, noun: t`Matches`, csvOf: matchesCsv },
  }[table];
  const isSent = await sendFile({
    title,
    name: `${fileStem(season)}-${fileSlug(noun)}.csv`,
    type: 'text/csv',
    text: csvOf(season),
    purpose: 'send',
  });
  if (isSent) {
    showToast(t`Figures exported`);
  }
}

export const exportSeasonPdf = (
  overview: StatsOverview,
  showBusy: (isBusy: boolean) => void,
) =>
  sendPdf(() => exportPdf(seasonReport(seasonOf(overview), PAPER)), showBusy);

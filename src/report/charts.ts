import type { MatchRecord } from '../domain/match';
import type { Legend } from '../engine/charts/drawing';
import {
  goalsCaveat,
  goalsChart,
  goalsLegend,
  goalsSummary,
} from '../engine/charts/goalsChart';
import {
  inOrderOfPlay,
  NO_MINUTES,
  ROTATION_LEGEND,
  rotationChart,
} from '../engine/charts/rotationChart';
import { timePlayedMs } from '../engine/match/reading';
import { formatDuration } from '../engine/match/time';
import type { Cast } from '../engine/match/timeline';
import { partPlayed, type PlayerLine } from '../engine/report/playerLines';
import { plural } from '../engine/text';
import { html } from './html';
import { chartSvg, guestTag } from './marks';

const GOALS_SIZE = [670, 150] as const;
const TRACK_WIDTH = 440;

const heading = (title: string, legend: Legend) =>
  html`<div class="heading">
    <h2>${title}</h2>
    ${legend.map(
      ({ label, sample }) =>
        html`<span class="key">${chartSvg(sample)} ${label}</span>`,
    )}
  </div>`;

export const goalsOverTime = (record: MatchRecord, cast: Cast) =>
  html`<section class="whole">
    ${heading('Goals over time', goalsLegend(cast))}
    <div class="frame padded">
      ${chartSvg(goalsChart(record, ...GOALS_SIZE))}
    </div>
    <p class="note">${goalsSummary(record, cast)} ${goalsCaveat(record)}</p>
  </section>`;

export function rotation(record: MatchRecord, lines: PlayerLine[]) {
  const hasMinutes = timePlayedMs(record) > 0;
  const { scale, trackOf } = rotationChart(record, TRACK_WIDTH);
  const rows = inOrderOfPlay(lines).map(
    line =>
      html`<tr>
        <td class="number">${line.person.number}</td>
        <th>${line.person.shortName} ${guestTag(line.person)}</th>
        <td>${chartSvg(trackOf(line))}</td>
        <td class="figure right">${formatDuration(line.playedMs)}</td>
        <td class="stints right">
          ${line.appeared ? plural(line.stints.length, 'stint') : partPlayed(line)}
        </td>
      </tr>`,
  );
  const table = html`<table class="rotation">
    <thead>
      <tr>
        <td colspan="2"></td>
        <td class="track">${chartSvg(scale)}</td>
      </tr>
    </thead>
    ${rows}
  </table>`;
  return html`<section class="whole">
    ${heading('Rotation and minutes', hasMinutes ? ROTATION_LEGEND : [])}
    <div class="frame padded">${hasMinutes ? table : NO_MINUTES}</div>
  </section>`;
}

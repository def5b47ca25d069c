import { plural, t } from '@lingui/core/macro';
import type { MatchRecord } from '../domain/match';
import type { PlayerLine } from '../engine/match/queries/playerLines';
import { timePlayedMs } from '../engine/match/queries/reading';
import type { Legend } from '../presenters/charts/drawing';
import {
  goalsCaveat,
  goalsChart,
  goalsLegend,
  goalsSummary,
} from '../presenters/charts/goalsChart';
import {
  inOrderOfPlay,
  noMinutesNote,
  rotationChart,
  rotationLegend,
} from '../presenters/charts/rotationChart';
import { formatDuration } from '../presenters/figures';
import { partPlayed } from '../presenters/playerTable';
import type { Cast } from '../presenters/timeline';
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
    ${heading(t`Goals over time`, goalsLegend(cast))}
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
          ${line.appeared ? plural(line.stints.length, { one: '# stint', other: '# stints' }) : partPlayed(line)}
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
    ${heading(t`Rotation and minutes`, hasMinutes ? rotationLegend() : [])}
    <div class="frame padded">${hasMinutes ? table : noMinutesNote()}</div>
  </section>`;
}

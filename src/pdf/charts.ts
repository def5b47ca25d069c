import { plural, t } from '@lingui/core/macro';
import type { Side } from '../domain/eventKinds';
import type { MatchRecord } from '../domain/match';
import type { PlayerLine } from '../engine/match/queries/playerLines';
import { timePlayedMs } from '../engine/match/queries/reading';
import type { Tally } from '../engine/match/replay';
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
import { sideRows } from '../presenters/matchFigures';
import { nameInText } from '../presenters/people';
import { partPlayed } from '../presenters/playerTable';
import type { Cast } from '../presenters/timeline';
import {
  footnote,
  HEADING_HEIGHT,
  linesOf,
  whole,
  type Block,
  type Sized,
} from './blocks';
import { html } from './html';
import { chartSvg, guestTag } from './marks';

const GOALS_SIZE = [670, 150] as const;
const TRACK_WIDTH = 440;
const TRACK_HEIGHT = 20;
const NAME_WIDTH = 105;
const FRAMED_HEIGHT = HEADING_HEIGHT + 16;

const heading = (title: string, legend: Legend) =>
  html`<div class="heading">
    <h2>${title}</h2>
    ${legend.map(
      ({ label, sample }) =>
        html`<span class="key">${chartSvg(sample)} ${label}</span>`,
    )}
  </div>`;

export function goalsOverTime(record: MatchRecord, cast: Cast) {
  const note = footnote(goalsSummary(record, cast), goalsCaveat(record));
  return whole(
    FRAMED_HEIGHT + GOALS_SIZE[1] + note.height,
    html`<section>
      ${heading(t`Goals over time`, goalsLegend(cast))}
      <div class="frame padded">
        ${chartSvg(goalsChart(record, ...GOALS_SIZE))}
      </div>
      ${note.html}
    </section>`,
  );
}

type Bars = { name: string; tally: Tally; percent: Tally };

/** Ours to the left of each name, and theirs to the right. */
export function twoSidedBars(title: string, bars: Bars[]): Block {
  const rows = bars.map(({ name, tally, percent }) => {
    const bar = (side: Side) =>
      html`<td class="bar">
        <div class="${side}" style="width: ${percent[side]}%"></div>
      </td>`;
    const row = html`<tr>
      <td class="figure">${tally.for}</td>
      ${bar('for')}
      <td class="eyebrow">${name}</td>
      ${bar('against')}
      <td class="figure">${tally.against}</td>
    </tr>`;
    return { html: row, height: TRACK_HEIGHT };
  });
  return {
    height: FRAMED_HEIGHT,
    rows,
    draw: own =>
      html`<section>
        <h2>${title}</h2>
        <div class="frame padded">
          <table class="sides">
            ${own.map(row => row.html)}
          </table>
        </div>
      </section>`,
  };
}

export const usAndThem = (record: MatchRecord) =>
  twoSidedBars(t`Us and them`, sideRows(record));

export function rotation(record: MatchRecord, lines: PlayerLine[]): Block {
  const hasMinutes = timePlayedMs(record) > 0;
  const { scale, trackOf } = rotationChart(record, TRACK_WIDTH);
  const rows = inOrderOfPlay(lines).map(line => ({
    html: html`<tr>
      <td class="number">${line.person.number}</td>
      <th>${line.person.shortName} ${guestTag(line.person)}</th>
      <td>${chartSvg(trackOf(line))}</td>
      <td class="figure right">${formatDuration(line.playedMs)}</td>
      <td class="stints right">
        ${line.appeared ? plural(line.stints.length, { one: '# stint', other: '# stints' }) : partPlayed(line)}
      </td>
    </tr>`,
    height: TRACK_HEIGHT * linesOf(nameInText(line.person), 12, NAME_WIDTH),
  }));
  const table = (own: Sized[]) =>
    html`<table class="rotation">
      <thead>
        <tr>
          <td colspan="2"></td>
          <td class="track">${chartSvg(scale)}</td>
        </tr>
      </thead>
      ${own.map(row => row.html)}
    </table>`;
  return {
    height: FRAMED_HEIGHT + TRACK_HEIGHT,
    rows: hasMinutes ? rows : [],
    draw: own =>
      html`<section>
        ${heading(t`Rotation and minutes`, hasMinutes ? rotationLegend() : [])}
        <div class="frame padded">
          ${hasMinutes ? table(own) : noMinutesNote()}
        </div>
      </section>`,
  };
}

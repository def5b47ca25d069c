import type { MatchRecord } from '../domain/match';
import { formatScore, type TimelineRow } from '../engine/match/timeline';
import { cellText, COLUMNS, COLUMNS_KEY } from '../engine/report/columns';
import {
  partPlayed,
  teamLine,
  type Counts,
  type PlayerLine,
} from '../engine/report/playerLines';
import { html, type Html } from './html';
import { cardMark, guestTag } from './marks';

const EVENT_MARKS: Partial<Record<TimelineRow['kind'], Html | Html[]>> = {
  goal: html`<span class="goal ours"></span>`,
  oppGoal: html`<span class="goal"></span>`,
  yellow: cardMark('yellow'),
  red: cardMark('red'),
  secondYellow: [cardMark('yellow'), cardMark('red')],
};

const cells = (counts: Counts) =>
  COLUMNS.map(
    column =>
      html`<td class="${counts[column.key] === 0 ? 'second' : 'figure'}">
        ${cellText(counts, column)}
      </td>`,
  );

export function playerTable(record: MatchRecord, lines: PlayerLine[]) {
  const team = teamLine(record);
  const headings = COLUMNS.map(
    ({ letters, card }) =>
      html`<td class="count">${card ? cardMark(card) : letters}</td>`,
  );
  const rows = lines.map(
    line =>
      html`<tr>
        <td class="number">${line.person.number}</td>
        <th>
          ${line.person.name} ${guestTag(line.person)}
          ${line.person.captain && html`<span class="tag">C</span>`}
        </th>
        <td class="part second">${partPlayed(line)}</td>
        ${cells(line)}
      </tr>`,
  );
  return html`<section class="whole">
    <h2>Players</h2>
    <div class="frame">
      <table class="players">
        <thead>
          <tr class="eyebrow">
            <td></td>
            <td class="part" colspan="2">Player</td>
            ${headings}
          </tr>
        </thead>
        ${rows}
        <tr class="total">
          <td></td>
          <th colspan="2">Team</th>
          ${cells(team)}
        </tr>
      </table>
    </div>
    <p class="note">${team.note} ${COLUMNS_KEY}</p>
  </section>`;
}

function eventLine({
  kind,
  minute,
  title,
  person,
  detail,
  score,
}: TimelineRow) {
  const scoreText = score && formatScore(score);
  return kind === 'periodEnd'
    ? html`<li class="period eyebrow">${title} · ${scoreText}</li>`
    : html`<li data-kind="${kind}">
        <span class="minute figure">${minute}′</span>
        <span class="mark">${EVENT_MARKS[kind]}</span>
        <span class="words"
          ><b>${title}</b> ${guestTag(person)}
          <span class="second">${detail}</span></span
        >
        <span class="figure">${scoreText}</span>
      </li>`;
}

/** A longer list may start at the foot of a page and run over. */
const MOST_ROWS_KEPT_WHOLE = 24;

/** Nothing at all for no rows. */
export const eventList = (title: string, rows: TimelineRow[]) =>
  rows.length > 0 &&
  html`<section class="${rows.length <= MOST_ROWS_KEPT_WHOLE && 'whole'}">
    <h2 class="ruled">${title}</h2>
    <ol>
      ${rows.map(eventLine)}
    </ol>
  </section>`;

import { t } from '@lingui/core/macro';
import type { MatchRecord } from '../domain/match';
import {
  teamLine,
  type Counts,
  type PlayerLine,
} from '../engine/match/queries/playerLines';
import { cardsShown } from '../presenters/eventMarks';
import { formatScore } from '../presenters/figures';
import {
  cellText,
  columnsKey,
  partPlayed,
  playerColumns,
  type Column,
} from '../presenters/playerTable';
import { unrankedGoalsNote } from '../presenters/stats';
import type { TimelineRow } from '../presenters/timeline';
import { html, type Html } from './html';
import { cardMark, guestTag } from './marks';

function eventMark(kind: TimelineRow['kind']): Html[] {
  switch (kind) {
    case 'goal':
      return [html`<span class="goal ours"></span>`];
    case 'oppGoal':
      return [html`<span class="goal"></span>`];
    default:
      return cardsShown(kind).map(cardMark);
  }
}

const cells = (counts: Counts, columns: Column[]) =>
  columns.map(
    column =>
      html`<td class="${counts[column.key] === 0 ? 'second' : 'figure'}">
        ${cellText(counts, column)}
      </td>`,
  );

export function playerTable(record: MatchRecord, lines: PlayerLine[]) {
  const team = teamLine(record);
  const columns = playerColumns(record.match);
  const headings = columns.map(
    ({ letters, card }) =>
      html`<td class="count">${card ? cardMark(card) : letters}</td>`,
  );
  const rows = lines.map(
    line =>
      html`<tr>
        <td class="number">${line.person.number}</td>
        <th>
          ${line.person.name} ${guestTag(line.person)}
          ${line.person.captain && html`<span class="tag">${t({ message: 'C', context: 'captain' })}</span>`}
        </th>
        <td class="part second">${partPlayed(line)}</td>
        ${cells(line, columns)}
      </tr>`,
  );
  return html`<section class="whole">
    <h2>${t`Players`}</h2>
    <div class="frame">
      <table class="players">
        <thead>
          <tr class="eyebrow">
            <td></td>
            <td class="part" colspan="2">${t`Player`}</td>
            ${headings}
          </tr>
        </thead>
        ${rows}
        <tr class="total">
          <td></td>
          <th colspan="2">${t`Team`}</th>
          ${cells(team, columns)}
        </tr>
      </table>
    </div>
    <p class="note">${unrankedGoalsNote(team)} ${columnsKey(record.match)}</p>
  </section>`;
}

function eventLine({
  kind,
  minute,
  title,
  person,
  detail,
  score,
  warning,
}: TimelineRow) {
  const scoreText = score && formatScore(score);
  return kind === 'periodEnd'
    ? html`<li class="period eyebrow">${title} · ${scoreText}</li>`
    : html`<li data-kind="${kind}">
        <span class="minute figure">${minute}′</span>
        <span class="mark">${eventMark(kind)}</span>
        <span class="words"
          ><b>${title}</b> ${guestTag(person)}
          <span class="second">${detail}</span>
          ${warning && html`<span class="flag">${warning}</span>`}</span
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

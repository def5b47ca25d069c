import { t } from '@lingui/core/macro';
import type { MatchRecord } from '../domain/match';
import {
  teamLine,
  type Counts,
  type PlayerLine,
} from '../engine/match/queries/playerLines';
import {
  cellText,
  columnsKey,
  partPlayed,
  playerColumns,
  type Column,
} from '../presenters/playerTable';
import { unrankedGoalsNote } from '../presenters/stats';
import { footnote, HEADING_HEIGHT, rowHeight, type Block } from './blocks';
import { html } from './html';
import { cardMark, guestTag } from './marks';

/** What the figures and a tag leave for a name. */
const NAME_WIDTH = 170;
const HEAD_AND_TOTAL_HEIGHT = 52;

const cells = (counts: Counts, columns: Column[]) =>
  columns.map(
    column =>
      html`<td class="${counts[column.key] === 0 ? 'second' : 'figure'}">
        ${cellText(counts, column)}
      </td>`,
  );

export function playerTable(
  record: MatchRecord,
  lines: PlayerLine[],
  remark?: string,
): Block {
  const team = teamLine(record);
  const columns = playerColumns(record.match);
  const headings = columns.map(
    ({ letters, card }) =>
      html`<td class="count">${card ? cardMark(card) : letters}</td>`,
  );
  const rows = lines.map(line => ({
    html: html`<tr>
      <td class="number">${line.person.number}</td>
      <th>
        ${line.person.name} ${guestTag(line.person)}
        ${line.person.captain && html`<span class="tag">${t({ message: 'C', context: 'captain' })}</span>`}
      </th>
      <td class="part second">${partPlayed(line)}</td>
      ${cells(line, columns)}
    </tr>`,
    height: rowHeight(NAME_WIDTH, line.person.name),
  }));
  const total = html`<tr class="total">
    <td></td>
    <th colspan="2">${t`Team`}</th>
    ${cells(team, columns)}
  </tr>`;
  const note = footnote(
    remark,
    unrankedGoalsNote(team),
    columnsKey(record.match),
  );
  return {
    height: HEADING_HEIGHT + HEAD_AND_TOTAL_HEIGHT + note.height,
    rows,
    draw: own =>
      html`<section>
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
            ${own.map(row => row.html)} ${own.at(-1) === rows.at(-1) && total}
          </table>
        </div>
        ${note.html}
      </section>`,
  };
}

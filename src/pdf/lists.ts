import { isGoal, sideOf } from '../domain/eventKinds';
import { dotted } from '../i18n/phrases';
import { cardsShown } from '../presenters/eventMarks';
import { formatScore } from '../presenters/figures';
import type { SpellRow } from '../presenters/matchFigures';
import type { TimelineRow } from '../presenters/timeline';
import {
  HEADING_HEIGHT,
  inColumns,
  rowHeight,
  type Block,
  type Sized,
} from './blocks';
import { html } from './html';
import { cardMark, goalMark, guestTag } from './marks';

/** What a row's minute, mark, Guest tag and score leave for its words. */
export const WORDS_WIDTH = 200;
const SPELL_WORDS_WIDTH = 280;
const PERIOD_END_HEIGHT = 26;

/** A heading over `<li>` rows in two columns. Nothing at all for no rows. */
export const listBlock = (title: string, rows: Sized[]): Block | false =>
  rows.length > 0 && {
    height: HEADING_HEIGHT,
    rows,
    columns: 2,
    // Two lists, since iOS does not print CSS columns.
    draw: own =>
      html`<section>
        <h2 class="ruled">${title}</h2>
        <div class="columns">
          ${inColumns(own, 2).map(
            column =>
              html`<ol>
                ${column.map(row => row.html)}
              </ol>`,
          )}
        </div>
      </section>`,
  };

function eventLine(row: TimelineRow): Sized {
  const { kind, minute, title, person, detail, score, warning } = row;
  const scoreText = score && formatScore(score);
  if (kind === 'periodEnd') {
    return {
      html: html`<li class="period eyebrow">${title} · ${scoreText}</li>`,
      height: PERIOD_END_HEIGHT,
    };
  }
  const goals = row.events.filter(isGoal).map(sideOf);
  const lines = kind === 'sub' ? [title, detail] : [dotted(title, detail)];
  return {
    html: html`<li class="${kind === 'sub' && 'stacked'}">
      <span class="minute figure">${minute}′</span>
      <span class="mark"
        >${[goals.map(goalMark), cardsShown(kind).map(cardMark)]}</span
      >
      <span class="words"
        ><b>${title}</b> ${guestTag(person)}
        <span class="second">${detail}</span>
        ${warning && html`<span class="flag">${warning}</span>`}</span
      >
      <span class="figure">${scoreText}</span>
    </li>`,
    height: rowHeight(WORDS_WIDTH, ...lines, warning),
  };
}

export const eventList = (title: string, rows: TimelineRow[]) =>
  listBlock(title, rows.map(eventLine));

/** Fours or uneven play: the time, and the goals each way. */
export const spellList = (heading: string, rows: SpellRow[]) =>
  listBlock(
    heading,
    rows.map(({ title, detail, goals }) => ({
      html: html`<li class="stacked">
        <span class="words"
          ><b>${title}</b> <span class="second">${detail}</span></span
        >
        <span class="figure">${formatScore(goals)}</span>
      </li>`,
      height: rowHeight(SPELL_WORDS_WIDTH, title, detail),
    })),
  );

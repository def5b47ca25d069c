import compact from 'lodash/compact';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import { html, type Html } from './html';

// A phone's printer cannot number pages, so they are filled here, by heights that err on the tall side.

/** In CSS pixels, under the running head. iOS gives the smaller page: 664 × 972. */
const PAGE_HEIGHT = 915;
export const PAGE_WIDTH = 664;
/** A section's heading, with the space above it and the rule or frame below. */
export const HEADING_HEIGHT = 46;
/** A block up to this height goes to the next page whole. */
const TALLEST_KEPT_WHOLE = 560;
const FEWEST_ROWS_AT_FOOT = 6;

export type Sized = { html: Html; height: number };

/** A section of a report. One with rows can run on over a page's end. */
export type Block = {
  /** Of all but the rows: the heading, the frame and any note. */
  height: number;
  rows: Sized[];
  columns?: 1 | 2;
  draw: (rows: Sized[]) => Html;
};

export const whole = (height: number, content: Html): Block => ({
  height,
  rows: [],
  draw: () => content,
});

/** In ems. */
function widthOf(letter: string) {
  if (/[\u200e\u2068\u2069]/.test(letter)) {
    return 0;
  }
  if (/[ .,·'fijlrtíI()-]/.test(letter)) {
    return 0.36;
  }
  if (/[mwMW@%]|[^\0-\u08ff]/.test(letter)) {
    return 1.05;
  }
  return /[\da-zß-ÿ]/.test(letter) ? 0.57 : 0.72;
}

/** The lines that text takes, at most, at this font size in this width. */
export function linesOf(text: string, fontSize: number, width: number) {
  let lines = 1;
  let used = 0;
  for (const word of text.split(/\s+/)) {
    const wordWidth = fontSize * sumBy([...`${word} `], widthOf);
    if (used > 0 && used + wordWidth > width) {
      lines += 1;
      used = 0;
    }
    lines += Math.floor(wordWidth / width);
    used += wordWidth % width;
  }
  return lines;
}

/** A row of a list or table, in which each text starts a line. */
export const rowHeight = (width: number, ...texts: (string | undefined)[]) =>
  10 + 16 * sumBy(compact(texts), text => linesOf(text, 12, width));

export const footnote = (...texts: (string | undefined)[]): Sized => {
  const text = compact(texts).join(' ');
  return {
    html: html`<p class="note">${text}</p>`,
    height: 5 + 14 * linesOf(text, 11, PAGE_WIDTH),
  };
};

/** Rows in one or two columns, as even as they come. */
export function inColumns(rows: Sized[], columns: Block['columns']) {
  if (columns !== 2) {
    return [rows];
  }
  let left = sumBy(rows, 'height') / 2;
  const count = rows.findIndex(({ height }) => (left -= height) <= 0) + 1;
  return [rows.slice(0, count), rows.slice(count)];
}

const heightOf = ({ height, rows, columns }: Block) =>
  height + max(inColumns(rows, columns).map(own => sumBy(own, 'height')))!;

const slice = (block: Block, start: number, end?: number) => ({
  ...block,
  rows: block.rows.slice(start, end),
});

function rowsThatFit(block: Block, room: number) {
  let count = 0;
  while (
    count < block.rows.length &&
    heightOf(slice(block, 0, count + 1)) <= room
  ) {
    count += 1;
  }
  return count;
}

/** Each page's share of the blocks, in order. */
export function paginate(blocks: Block[]): Html[][] {
  const pages: Block[][] = [[]];
  const waiting = [...blocks];
  for (let block = waiting.shift(); block; block = waiting.shift()) {
    const page = pages.at(-1)!;
    const room = PAGE_HEIGHT - sumBy(page, heightOf);
    const count = rowsThatFit(block, room);
    const isStuck = page.length === 0 && count === 0;
    if (heightOf(block) <= room || isStuck) {
      page.push(block);
      continue;
    }
    const startsHere =
      page.length === 0 ||
      (heightOf(block) > TALLEST_KEPT_WHOLE && count >= FEWEST_ROWS_AT_FOOT);
    if (startsHere) {
      page.push(slice(block, 0, count));
    }
    waiting.unshift(startsHere ? slice(block, count) : block);
    pages.push([]);
  }
  return pages.map(page => page.map(({ draw, rows }) => draw(rows)));
}

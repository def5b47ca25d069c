import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import type { Paper } from '../platform/pdf';
import { paginate, type Block } from './blocks';
import { html } from './html';
import { ROMBO_MARK } from './marks';
import { styleSheet } from './styleSheet';

type Report = {
  /** What kind of report it is. */
  heading: string;
  /** What it is about. */
  title: string;
  /** A line under the title. */
  note: string;
  paper: Paper;
  blocks: (Block | false | undefined)[];
};

/** A4 pages of HTML, each with the report's name and its own number. */
export function pdfPages({ heading, title, note, paper, blocks }: Report) {
  const pages = paginate(compact(blocks)).map(
    (content, index, { length: count }) => {
      const page = index + 1;
      return html`<article>
        <header>
          ${ROMBO_MARK}
          <h1>${heading}</h1>
          <div class="subject">
            <b>${title}</b>
            <p class="eyebrow">${note} · ${t`Page ${page} of ${count}`}</p>
          </div>
        </header>
        ${content}
      </article>`;
    },
  );
  return html`<!doctype html>
    <html lang="${i18n.locale}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="script-src 'none'"
        />
        <title>${title}</title>
        ${styleSheet(paper)}
      </head>
      <body>
        ${pages}
      </body>
    </html>`.markup;
}

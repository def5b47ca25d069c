import { t } from '@lingui/core/macro';
import Color from 'color';
import { crestFontSize } from '../design-system/sports/crestFontSize';
import { crestInk } from '../design-system/sports/crestInk';
import { lightColors as colors } from '../design-system/tokens/colors';
import type { Side } from '../domain/eventKinds';
import type { Person } from '../engine/match/queries/people';
import { LABEL_SIZE, type Drawing } from '../presenters/charts/drawing';
import type { TeamIdentity } from '../presenters/teamIdentity';
import { html } from './html';

export const guestTag = (person?: Person) =>
  person?.isGuest && html`<span class="tag guest">${t`Guest`}</span>`;

export const goalMark = (side: Side) =>
  html`<span class="goal ${side === 'for' && 'ours'}"></span>`;

export const MISS_MARK = html`<svg class="miss" viewBox="0 0 12 12">
  <path d="M1 1 11 11M11 1 1 11" />
</svg>`;

export const cardMark = (card: 'yellow' | 'red') =>
  html`<span class="card ${card}"
    >${card === 'red' ? t({ message: 'R', context: 'red card' }) : t({ message: 'Y', context: 'yellow card' })}</span
  >`;

export function crest({ colour, initials }: TeamIdentity) {
  // Parsed and written out again, so that nothing but a colour reaches the page.
  const fill = Color(colour);
  const ink = crestInk(colour);
  return html`<svg class="crest" viewBox="0 0 60 60">
    <rect
      x="10"
      y="10"
      width="40"
      height="40"
      rx="5"
      transform="rotate(45 30 30)"
      fill="${fill.hex()}"
      stroke="${colors.onSlab}"
      stroke-width="2.5"
    />
    <text
      x="30"
      y="36"
      text-anchor="middle"
      font-size="${crestFontSize(initials, 54)}"
      fill="${ink}"
    >
      ${initials}
    </text>
  </svg>`;
}

export const ROMBO_MARK = html`<svg
  class="rombo"
  viewBox="0 0 100 100"
  fill="${colors.onSlab}"
>
  <rect width="100" height="100" rx="22" fill="${colors.slab}" />
  <path
    d="M50 18 76 42 50 66 24 42Z"
    fill="${colors.court}"
    stroke="${colors.onSlab}"
    stroke-width="3"
  />
  <circle cx="50" cy="18" r="7" fill="${colors.signal}" />
  <circle cx="24" cy="42" r="7" />
  <circle cx="76" cy="42" r="7" />
  <circle cx="50" cy="66" r="7" />
  <circle cx="50" cy="85" r="6" fill="${colors.actionOnSlab}" />
</svg>`;

/** It scales with the page, whose width in pixels differs between the two phones. */
export function chartSvg({ width, height, shapes, labels }: Drawing) {
  const paths = shapes.map(
    ({ d, fill, stroke, strokeWidth = 1, dashes = 'none' }) =>
      html`<path
        d="${d}"
        fill="${fill ? colors[fill] : 'none'}"
        stroke="${stroke ? colors[stroke] : 'none'}"
        stroke-width="${strokeWidth}"
        stroke-dasharray="${dashes}"
      />`,
  );
  const texts = labels.map(
    ({ x, y, text, anchor }) =>
      html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
  return html`<svg
    class="chart"
    width="${width}"
    height="${height}"
    viewBox="0 0 ${width} ${height}"
    font-size="${LABEL_SIZE}"
  >
    ${paths}${texts}
  </svg>`;
}

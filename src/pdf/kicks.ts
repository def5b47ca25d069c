import { t } from '@lingui/core/macro';
import type { Match } from '../domain/match';
import { penaltiesOf } from '../engine/shootout/standing';
import { formatScore } from '../presenters/figures';
import { kickOutcome } from '../presenters/penalties';
import type { Cast } from '../presenters/timeline';
import { html } from './html';
import { guestTag } from './marks';

/** A shoot-out's kicks in order, each with the score after it. Nothing without any. */
export function kickList(match: Match, cast: Cast) {
  const kicks = penaltiesOf(match)?.taken ?? [];
  const lines = kicks.map(({ round, side, scored, playerId = '', score }) => {
    const taker = cast.people.get(playerId);
    const team = side === 'for' ? cast.teamName : cast.opponentName;
    return html`<li>
      <span class="minute figure">${round}</span>
      <span class="mark"
        >${scored && html`<span class="goal ${side === 'for' && 'ours'}"></span>`}</span
      >
      <span class="words"
        ><b>${taker?.shortName ?? team}</b> ${guestTag(taker)}
        <span class="second">${kickOutcome(scored)}</span></span
      >
      <span class="figure">${formatScore(score)}</span>
    </li>`;
  });
  return (
    lines.length > 0 &&
    html`<section class="whole">
      <h2 class="ruled">${t`Penalties`}</h2>
      <ol>
        ${lines}
      </ol>
    </section>`
  );
}

import { t } from '@lingui/core/macro';
import type { Match } from '../domain/match';
import { penaltiesOf } from '../engine/shootout/standing';
import { dotted } from '../i18n/phrases';
import { formatScore } from '../presenters/figures';
import { kickOutcome } from '../presenters/penalties';
import type { Cast } from '../presenters/timeline';
import { rowHeight } from './blocks';
import { html } from './html';
import { listBlock, WORDS_WIDTH } from './lists';
import { goalMark, guestTag, MISS_MARK } from './marks';

/** A shoot-out's kicks in order, each with the score after it. Nothing without any. */
export function kickList(match: Match, cast: Cast) {
  const kicks = penaltiesOf(match)?.taken ?? [];
  const lines = kicks.map(({ round, side, scored, playerId = '', score }) => {
    const taker = cast.people.get(playerId);
    const team = side === 'for' ? cast.teamName : cast.opponentName;
    const name = taker?.shortName ?? team;
    return {
      html: html`<li>
        <span class="minute figure">${round}</span>
        <span class="mark">${scored ? goalMark(side) : MISS_MARK}</span>
        <span class="words"
          ><b>${name}</b> ${guestTag(taker)}
          <span class="second">${kickOutcome(scored)}</span></span
        >
        <span class="figure">${formatScore(score)}</span>
      </li>`,
      height: rowHeight(WORDS_WIDTH, dotted(name, kickOutcome(scored))),
    };
  });
  return listBlock(t`Penalties`, lines);
}

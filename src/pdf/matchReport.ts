import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import partition from 'lodash/partition';
import { isChange } from '../domain/eventKinds';
import type { MatchRecord } from '../domain/match';
import { dayAsWritten } from '../engine/dates';
import type { People } from '../engine/match/queries/people';
import { playerLines } from '../engine/match/queries/playerLines';
import { replay } from '../engine/match/replay';
import type { Paper } from '../platform/pdf';
import { formatScore } from '../presenters/figures';
import { fileSlug } from '../presenters/fileName';
import {
  formatAsWritten,
  goalRows,
  matchFacts,
  periodScores,
} from '../presenters/matchFacts';
import { homeAwayName } from '../presenters/names';
import { untimedNote } from '../presenters/results';
import type { TeamIdentity } from '../presenters/teamIdentity';
import { timelineOf } from '../presenters/timeline';
import { verdictOf } from '../presenters/verdict';
import { goalsOverTime, rotation } from './charts';
import { html } from './html';
import { kickList } from './kicks';
import { crest, ROMBO_MARK } from './marks';
import { styleSheet } from './styleSheet';
import { eventList, playerTable } from './tables';

/** All that the report knows. It is given no squad, so it cannot show players' birth dates or notes. */
export type ReportedMatch = {
  record: MatchRecord;
  people: People;
  team: TeamIdentity;
  opponent: TeamIdentity;
};

function slab({ record, team, opponent }: ReportedMatch) {
  const { score } = replay(record);
  const verdict = verdictOf(record);
  const side = (identity: TeamIdentity) =>
    html`<div class="side">${crest(identity)}<b>${identity.name}</b></div>`;
  const periods = periodScores(record).map(
    period =>
      html`<span
        >${period.name} <span class="figure">${period.score}</span></span
      > `,
  );
  return html`<div class="slab">
    ${side(team)}
    <div class="result">
      <p class="eyebrow">
        ${verdict?.when} ·
        <span class="outcome ${verdict?.tone}">${verdict?.outcome}</span>
      </p>
      <p class="score">${formatScore(score, 'wide')}</p>
      <p class="periods eyebrow">${periods}</p>
    </div>
    ${side(opponent)}
  </div>`;
}

function details({ match }: MatchRecord) {
  const facts = matchFacts(match).map(
    ({ label, value }) =>
      html`<div>
        <dt class="eyebrow">${label}</dt>
        <dd><b>${value}</b></dd>
      </div>`,
  );
  return html`<dl>${facts}</dl>`;
}

/** A finished match as an A4 page of HTML. */
export function matchReport(match: ReportedMatch, paper: Paper) {
  const { record, people, team, opponent } = match;
  const cast = { people, teamName: team.name, opponentName: opponent.name };
  const lines = playerLines(record, people);
  const [changes, keyEvents] = partition(
    timelineOf(record, cast),
    ({ events }) => events.some(isChange),
  );
  const { dateTime, untimed } = record.match;
  const sections = untimed
    ? [playerTable(record, lines), html`<p class="note">${untimedNote()}</p>`]
    : [
        goalsOverTime(record, cast),
        eventList(t`Goals`, goalRows(record, cast)),
        kickList(record.match, cast),
        rotation(record, lines),
        playerTable(record, lines),
        eventList(t`Timeline`, keyEvents),
        eventList(t`Substitutions`, changes),
      ];
  const title = `${team.name} ${formatScore(replay(record).score)} ${opponent.name}`;
  const page = html`<!doctype html>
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
        <header>
          ${ROMBO_MARK}
          <h1>${t`Match report`}</h1>
          <p class="eyebrow">
            ${homeAwayName(record.match.homeAway)} ·
            ${formatAsWritten(dateTime, 'longDate')}
          </p>
        </header>
        ${[slab(match), details(record), ...sections]}
      </body>
    </html>`;
  return {
    html: page.markup,
    name: `${dayAsWritten(dateTime)}-${fileSlug(team.name)}-v-${fileSlug(opponent.name)}`,
  };
}

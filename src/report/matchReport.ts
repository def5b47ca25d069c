import partition from 'lodash/partition';
import { HOME_AWAY_LABELS } from '../domain/labels';
import type { MatchRecord } from '../domain/match';
import { formatAsWritten } from '../engine/dates';
import { fileSlug } from '../engine/fileName';
import { isChange } from '../engine/match/events';
import type { People } from '../engine/match/people';
import { replay } from '../engine/match/replay';
import { formatScore, timelineOf } from '../engine/match/timeline';
import {
  finalResult,
  goalRows,
  matchFacts,
  periodScores,
} from '../engine/report/headline';
import { playerLines } from '../engine/report/playerLines';
import { RESULT_LABELS } from '../engine/stats/totals';
import type { TeamIdentity } from '../engine/teams/identity';
import type { Paper } from '../platform/pdf';
import { goalsOverTime, rotation } from './charts';
import { html } from './html';
import { crest, ROMBO_MARK } from './marks';
import { styleSheet } from './styleSheet';
import { eventList, playerTable } from './tables';

/** All that the report knows. It is given no squad, so it cannot show birth dates or notes. */
export type ReportedMatch = {
  record: MatchRecord;
  people: People;
  team: TeamIdentity;
  opponent: TeamIdentity;
};

function slab({ record, team, opponent }: ReportedMatch) {
  const { score } = replay(record);
  const result = finalResult(record);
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
        Full time ·
        <span class="${result}">${result && RESULT_LABELS[result]}</span>
      </p>
      <p class="score">${score.for} – ${score.against}</p>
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
  const day = (pattern: string) =>
    formatAsWritten(record.match.dateTime, pattern);
  const title = `${team.name} ${formatScore(replay(record).score)} ${opponent.name}`;
  const page = html`<!doctype html>
    <html lang="en">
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
          <h1>Match report</h1>
          <p class="eyebrow">
            ${HOME_AWAY_LABELS[record.match.homeAway]} · ${day('d MMMM yyyy')}
          </p>
        </header>
        ${[
          slab(match),
          details(record),
          goalsOverTime(record, cast),
          eventList('Goals', goalRows(record, cast)),
          rotation(record, lines),
          playerTable(record, lines),
          eventList('Timeline', keyEvents),
          eventList('Substitutions', changes),
        ]}
      </body>
    </html>`;
  return {
    html: page.markup,
    name: `${day('yyyy-MM-dd')}-${fileSlug(team.name)}-v-${fileSlug(opponent.name)}`,
  };
}

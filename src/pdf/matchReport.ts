import { t } from '@lingui/core/macro';
import partition from 'lodash/partition';
import truncate from 'lodash/truncate';
import { isChange } from '../domain/eventKinds';
import type { MatchRecord } from '../domain/match';
import { dayAsWritten } from '../engine/dates';
import type { People } from '../engine/match/queries/people';
import { playerLines } from '../engine/match/queries/playerLines';
import { replay } from '../engine/match/replay';
import { dotted } from '../i18n/phrases';
import type { Paper } from '../platform/pdf';
import { formatScore } from '../presenters/figures';
import { fileSlug } from '../presenters/fileName';
import {
  formatAsWritten,
  goalRows,
  matchFacts,
  periodScores,
  scoreLine,
} from '../presenters/matchFacts';
import { fourRows, unevenRows } from '../presenters/matchFigures';
import { homeAwayName } from '../presenters/names';
import { untimedNote } from '../presenters/results';
import type { TeamIdentity } from '../presenters/teamIdentity';
import { timelineOf } from '../presenters/timeline';
import { verdictOf } from '../presenters/verdict';
import { linesOf, PAGE_WIDTH, whole } from './blocks';
import { goalsOverTime, rotation, usAndThem } from './charts';
import { html } from './html';
import { kickList } from './kicks';
import { eventList, spellList } from './lists';
import { crest } from './marks';
import { pdfPages } from './page';
import { playerTable } from './tables';

/** All that the report knows. It is given no squad, so it cannot show players' birth dates or notes. */
export type ReportedMatch = {
  record: MatchRecord;
  people: People;
  team: TeamIdentity;
  opponent: TeamIdentity;
};

/** So that a page's head has room for both teams and the score. */
const NAME_IN_HEAD = { length: 32, omission: '…' };
const TEAM_NAME_WIDTH = 196;
/** What the rules and narrowest columns of the details leave for their values. */
const DETAILS_WIDTH = PAGE_WIDTH - 160;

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
  const nameLines = [team, opponent].map(({ name }) =>
    linesOf(name, 17, TEAM_NAME_WIDTH),
  );
  const content = html`<div class="slab">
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
  const resultHeight =
    132 + (periods.length > 2 || record.match.shootout ? 50 : 0);
  return whole(
    Math.max(resultHeight, 98 + 20 * Math.max(...nameLines)),
    content,
  );
}

function details({ match }: MatchRecord) {
  const facts = matchFacts(match).map(
    ({ label, value }) =>
      html`<div>
        <dt class="eyebrow">${label}</dt>
        <dd><b>${value}</b></dd>
      </div>`,
  );
  const values = matchFacts(match).map(({ value }) => value);
  const lines = linesOf(values.join(' '), 13, DETAILS_WIDTH);
  return whole(44 * (2 * lines - 1), html`<dl>${facts}</dl>`);
}

/** A finished match as A4 pages of HTML. */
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
    ? [playerTable(record, lines, untimedNote())]
    : [
        goalsOverTime(record, cast),
        eventList(t`Goals`, goalRows(record, cast)),
        kickList(record.match, cast),
        usAndThem(record),
        spellList(t`Uneven play`, unevenRows(record)),
        rotation(record, lines),
        playerTable(record, lines),
        spellList(t`Fours`, fourRows(record, people)),
        eventList(t`Timeline`, keyEvents),
        eventList(t`Substitutions`, changes),
      ];
  return {
    html: pdfPages({
      heading: t`Match report`,
      title: scoreLine(record, {
        teamName: truncate(team.name, NAME_IN_HEAD),
        opponentName: truncate(opponent.name, NAME_IN_HEAD),
      }),
      note: dotted(
        homeAwayName(record.match.homeAway),
        formatAsWritten(dateTime, 'longDate'),
      ),
      paper,
      blocks: [slab(match), details(record), ...sections],
    }),
    name: `${dayAsWritten(dateTime)}-${fileSlug(team.name)}-v-${fileSlug(opponent.name)}`,
  };
}

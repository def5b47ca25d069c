import { plural, t } from '@lingui/core/macro';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';
import { storedScore } from '../engine/match/queries/result';
import { figureOf, MEASURES, rankPlayers } from '../engine/stats/rankings';
import { goalsByBand, seasonFours } from '../engine/stats/teamPlay';
import { dotted } from '../i18n/phrases';
import type { Paper } from '../platform/pdf';
import { formatScore } from '../presenters/figures';
import { fileSlug } from '../presenters/fileName';
import { fixtureLine } from '../presenters/matchFacts';
import { penaltiesLine } from '../presenters/penalties';
import { coverageNote } from '../presenters/results';
import {
  figureText,
  measureHeading,
  measuresKey,
} from '../presenters/season/rankings';
import {
  fileStem,
  filterInWords,
  type Season,
} from '../presenters/season/season';
import {
  bandName,
  goalsWithoutTimeNote,
  seasonFourRow,
  seasonUnevenRows,
} from '../presenters/season/teamPlay';
import {
  conductInWords,
  figureInWords,
  resultLabels,
  unrankedGoalsNote,
} from '../presenters/stats';
import {
  footnote,
  HEADING_HEIGHT,
  linesOf,
  rowHeight,
  whole,
  type Block,
} from './blocks';
import { twoSidedBars } from './charts';
import { html } from './html';
import { spellList } from './lists';
import { cardMark, crest } from './marks';
import { pdfPages } from './page';

/** What the figures leave for a name. */
const NAME_WIDTH = 180;
const TEAM_NAME_WIDTH = 190;
const HEAD_HEIGHT = 28;
const MOST_FOURS = 12;

function slab({ overview: { record, filter }, teamOf }: Season) {
  const team = teamOf(filter.teamId);
  const labels = resultLabels(record);
  const figures = [
    [labels.wins, record.wins],
    [labels.draws, record.draws],
    [labels.losses, record.losses],
    [
      t`Goals`,
      formatScore({ for: record.goalsFor, against: record.goalsAgainst }),
    ],
  ].map(
    ([label, figure]) =>
      html`<div>
        <p class="figure">${figure}</p>
        <p class="eyebrow">${label}</p>
      </div>`,
  );
  return whole(
    104 + 20 * linesOf(team.name, 17, TEAM_NAME_WIDTH),
    html`<div class="slab">
      <div class="side">${crest(team)}<b>${team.name}</b></div>
      <div class="record">
        <div class="columns">${figures}</div>
        <p class="eyebrow">
          ${dotted(figureInWords(record.results.length, 'matches'), ...conductInWords(record))}
        </p>
      </div>
    </div>`,
  );
}

function rankings({ overview: { players, record } }: Season): Block | false {
  const headings = MEASURES.map(measureHeading).map(
    ({ letters, card }) =>
      html`<td class="count">${card ? cardMark(card) : letters}</td>`,
  );
  const rows = rankPlayers(players, 'goals').map(({ rank, player }) => {
    const remark = player.isFormer ? t`Former player` : '';
    const cells = MEASURES.map(
      measure =>
        html`<td class="${figureOf(player, measure) ? 'figure' : 'second'}">
          ${figureText(player, measure)}
        </td>`,
    );
    return {
      html: html`<tr>
        <td class="number">${rank}</td>
        <th>${player.name} <span class="stints">${remark}</span></th>
        ${cells}
      </tr>`,
      height: rowHeight(NAME_WIDTH, `${player.name} ${remark}`),
    };
  });
  const note = footnote(
    coverageNote(record.timed, record.results.length),
    measuresKey(MEASURES),
  );
  return (
    rows.length > 0 && {
      height: HEADING_HEIGHT + HEAD_HEIGHT + note.height,
      rows,
      draw: own =>
        html`<section>
          <h2>${t`Rankings`}</h2>
          <div class="frame">
            <table class="players">
              <thead>
                <tr class="eyebrow">
                  <td></td>
                  <td class="part">${t`Player`}</td>
                  ${headings}
                </tr>
              </thead>
              ${own.map(row => row.html)}
            </table>
          </div>
          ${note.html}
        </section>`,
    }
  );
}

function noteBlock(text: string | undefined) {
  const { height, html: content } = footnote(text);
  return Boolean(text) && whole(height, content);
}

const unendedNote = (count: number) =>
  count > 0 &&
  plural(count, {
    one: '# match not yet ended is left out',
    other: '# matches not yet ended are left out',
  });

function goalBands({ overview }: Season) {
  const { bands, most, withoutTime } = goalsByBand(overview);
  const rows = bands.map(band => ({
    name: bandName(band),
    tally: band.goals,
    percent: mapValues(band.goals, goals => (100 * goals) / most),
  }));
  return bands.length > 0
    ? [
        twoSidedBars(t`Goals for and against in each five minutes`, rows),
        noteBlock(goalsWithoutTimeNote(withoutTime)),
      ]
    : [];
}

function fours({ overview }: Season) {
  const all = seasonFours(overview);
  const mostUsed = new Set(
    orderBy(all, 'playedMs', 'desc').slice(0, MOST_FOURS),
  );
  return spellList(
    all.length > MOST_FOURS ? t`Most used fours` : t`Fours`,
    all.filter(four => mostUsed.has(four)).map(seasonFourRow),
  );
}

const results = ({ overview, teamOf }: Season) =>
  spellList(
    t`Results`,
    [...overview.counted].reverse().map(({ match }) => ({
      title: teamOf(match.opponentId).name,
      detail: dotted(fixtureLine(match), penaltiesLine(match)),
      goals: storedScore(match),
    })),
  );

/** What Stats show under their filters, as A4 pages of HTML. */
export const seasonReport = (season: Season, paper: Paper) => ({
  html: pdfPages({
    heading: t`Season report`,
    title: season.teamOf(season.overview.filter.teamId).name,
    note:
      season.overview.filter.season ??
      figureInWords(season.overview.counted.length, 'matches'),
    paper,
    blocks: [
      slab(season),
      noteBlock(
        dotted(
          filterInWords(season),
          unendedNote(season.overview.unended.length),
          unrankedGoalsNote(season.overview.record),
        ),
      ),
      rankings(season),
      ...goalBands(season),
      spellList(t`Uneven play`, seasonUnevenRows(season.overview)),
      fours(season),
      results(season),
    ],
  }),
  name: `${fileStem(season)}-${fileSlug(t`Season report`)}`,
});

import { t } from '@lingui/core/macro';
import Papa from 'papaparse';
import type { Match } from '../../domain/match';
import { MINUTE } from '../../domain/time';
import { dayAsWritten } from '../../engine/dates';
import { resultOf, storedScore } from '../../engine/match/queries/result';
import {
  figureOf,
  isFromMemory,
  MEASURES,
  rankPlayers,
  type Measure,
  type SeasonLine,
} from '../../engine/stats/rankings';
import { penaltiesOf } from '../../engine/shootout/standing';
import { addLine, blankTotals } from '../../engine/stats/totals';
import { byShirtNumber } from '../../engine/teams/squad';
import { columnSeparator, decimalFormat } from '../../i18n/numbers';
import { homeAwayName, resultName } from '../names';
import { measureName } from './rankings';
import type { Season } from './season';

/** A figure that is not known is an empty cell. */
type Column<Row> = [
  heading: string,
  cellOf: (row: Row) => string | number | undefined,
];

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

const headings = <Row>(columns: Column<Row>[]) =>
  columns.map(([heading]) => heading);
const cells = <Row>(columns: Column<Row>[], row: Row) =>
  columns.map(([, cellOf]) => cellOf(row));

const csvOf = (rows: unknown[][]) =>
  BYTE_ORDER_MARK +
  Papa.unparse(rows, {
    delimiter: columnSeparator(),
    escapeFormulae: true,
  });

const measured = (measure: Measure): Column<SeasonLine> => [
  measureName(measure),
  line => figureOf(line, measure),
];

const who = (): Column<SeasonLine>[] => [
  [t`Player`, ({ name }) => name],
  [t`Number`, ({ number }) => number],
];

const conceded = (): Column<SeasonLine> => [
  t`Goals conceded`,
  line => line.conceded,
];

/** The rankings: a row for each player. */
export function playersCsv({ overview }: Season) {
  const columns: Column<SeasonLine>[] = [
    ...who(),
    ...MEASURES.map(measured),
    conceded(),
    [
      t({ message: 'Starts', context: 'matches started' }),
      line => (isFromMemory(line) ? undefined : line.starts),
    ],
    [
      t`Status`,
      ({ isFormer }) => (isFormer ? t`Former player` : t`In the squad`),
    ],
  ];
  return csvOf([
    headings(columns),
    ...rankPlayers(overview.players, 'goals').map(({ player }) =>
      cells(columns, player),
    ),
  ]);
}

const fixtureColumns = ({ teamOf }: Season): Column<Match>[] => [
  [t`Date`, ({ dateTime }) => dayAsWritten(dateTime)],
  [
    t`Time`,
    ({ dateTime, untimed }) => (untimed ? undefined : dateTime.slice(11, 16)),
  ],
  [t`Season`, ({ season }) => season],
  [t`Competition`, ({ competition }) => competition],
  [t`Team`, ({ teamId }) => teamOf(teamId).name],
  [t`Opponent`, ({ opponentId }) => teamOf(opponentId).name],
  [t`Home or away`, ({ homeAway }) => homeAwayName(homeAway)],
  [t`Result`, match => resultName(resultOf(storedScore(match)))],
  [t`Our score`, ({ scoreFor }) => scoreFor],
  [t`Their score`, ({ scoreAgainst }) => scoreAgainst],
  [t`Our penalties`, match => penaltiesOf(match)?.score.for],
  [t`Their penalties`, match => penaltiesOf(match)?.score.against],
];

/** A row for each squad player in each match, oldest first, under the number that they wore in it. */
export function matchesCsv(season: Season) {
  const { counted, roster } = season.overview;
  const fixture = fixtureColumns(season);
  const decimals = decimalFormat(2);
  const entered: Column<SeasonLine>[] = [
    ...who(),
    [
      t({ message: 'Played', context: 'a player, in a match' }),
      ({ matches }) => matches,
    ],
    ...(['goals', 'assists', 'yellows', 'reds'] as const).map(measured),
  ];
  const timed: Column<SeasonLine>[] = [
    [t`Started`, ({ starts }) => starts],
    // Whole minutes would not add up to the season's.
    [t`Minutes`, ({ playedMs }) => decimals.format(playedMs / MINUTE)],
    ...(['plusMinus', 'saves', 'fouls'] as const).map(measured),
    conceded(),
  ];
  const unknown = timed.map(() => undefined);
  const rows = [...counted].reverse().flatMap(({ match, squad }) => {
    const facts = cells(fixture, match);
    return byShirtNumber(squad).map(line => {
      const own = Object.assign(
        addLine(blankTotals(), line, match),
        roster.get(line.playerId)!,
        { number: line.number },
      );
      return facts.concat(
        cells(entered, own),
        match.untimed ? unknown : cells(timed, own),
      );
    });
  });
  return csvOf([
    [...headings(fixture), ...headings(entered), ...headings(timed)],
    ...rows,
  ]);
}

import {
  endPeriod,
  startPeriod,
} from '../../src/engine/match/commands/periods';
import { liveMatch, ms } from '../../test/builders';
import {
  atHalfTime,
  halfWithoutClock,
  highScoring,
  withoutClock,
  wonMatch,
} from '../../test/finishedMatches';
import { openMatch, withLongNames } from '../support/matches';
import { openSummary, scrollTo } from '../support/summary';

export async function summary(app, stop) {
  await openSummary(app, wonMatch());
  await stop('summary');
  await scrollTo(app, 'Rotation and minutes');
  await stop('summary-rotation');
  await scrollTo(app, 'Starting five');
  await stop('summary-five');
  await app.tap(app.tab('Players'));
  await stop('summary-players');
  await app.tap(app.tab('Timeline'));
  await stop('summary-timeline');
  await app.tap('More');
  await stop('summary-menu');
  await app.tap('Edit details');
  await app.field('Venue').waitFor();
  await stop('summary-details');
  await app.tap('Close', 'More', 'Delete');
  await stop('summary-delete');
}

export async function summaryWithLongNames(app, stop) {
  const details = {
    competition:
      'Campeonato Autonómico de Fútbol Sala, Primera División Sénior',
    venue: 'Pabellón Polideportivo Municipal de Nuestra Señora del Buen Camino',
  };
  await openSummary(app, wonMatch({ ...withLongNames(), details }));
  await stop('summary-long');
  await scrollTo(app, 'Rotation and minutes');
  await stop('summary-long-rotation');
  await app.tap(app.tab('Players'));
  await app.id('line-21').scrollIntoViewIfNeeded();
  await stop('summary-long-players');
}

const chartsOf = (name, play) => async (app, stop) => {
  await openSummary(app, play());
  await stop(`summary-${name}`);
};

export const summaryGoalless = chartsOf('goalless', () =>
  liveMatch()
    .run(endPeriod(ms('12:40')))
    .run(startPeriod)
    .finish(),
);
export const summaryManyGoals = chartsOf('many-goals', () =>
  highScoring(15, 12),
);
export const summaryFourPeriods = chartsOf('four-periods', () =>
  highScoring(89, 65, { periods: 4, periodMin: 10 }),
);
export const summaryHalfClock = chartsOf('half-clock', () =>
  halfWithoutClock('20:00'),
);
export const summaryWithoutClock = chartsOf('no-clock', withoutClock);

export async function halfTime(app, stop) {
  await openMatch(app, atHalfTime());
  await stop('interval-lineup');
  await app.tap(app.tab('Overview'));
  await stop('interval-overview');
  await app.tap(app.tab('Timeline'));
  await stop('interval-timeline');
  await app.tap('More');
  await stop('interval-menu');
  const quarters = atHalfTime({ ...withLongNames(), rules: { periods: 4 } });
  await openMatch(app, quarters.run(startPeriod).nextPeriod().endPeriod());
  await stop('interval-long');
}

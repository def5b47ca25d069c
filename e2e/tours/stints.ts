import {
  endPeriod,
  startPeriod,
} from '../../src/engine/match/commands/periods';
import { liveMatch, ms } from '../../test/builders';
import { openMatch, secondHalf, withLongNames } from '../support/matches';
import { nineLineChanges } from '../../test/nineLineChanges';
import { openSummary } from '../support/summary';

export async function stints(app, stop) {
  await openSummary(app, nineLineChanges().finish());
  await app.tap(app.tab('Players'), app.id('line-10'));
  await stop('stints-list');
  await app.tap(app.id('stint').first());
  await stop('stints-form');
  await app.picker('Who played').selectOption({ label: '3 Nico' });
  await stop('stints-given');
  await app.tap('Save', app.tab('Timeline'), app.text('Substitutions'));
  await app.tap(app.id('event-row').first(), 'Take out pair 2');
  await stop('stints-line-change');
}

export async function stintsWithLongNames(app, stop) {
  await openSummary(app, nineLineChanges(withLongNames()).finish());
  await app.tap(app.id('track-20'), app.id('stint').first());
  await app.picker('Who played').selectOption({ index: 0 });
  await stop('stints-refused');
}

export async function stintsInShortHalf(app, stop) {
  const match = liveMatch().at('4:00').sub(7, 5).at('6:00').goal(10);
  await openSummary(
    app,
    match
      .run(endPeriod(ms('14:01')))
      .run(startPeriod)
      .finish(),
  );
  await app.tap(app.tab('Timeline'));
  await stop('stints-flag');
  await app.tap(app.text('Not on court: Mateo'));
  await app.picker('In place of').selectOption({ label: '9 Dani' });
  await stop('stints-added');
  await app.field('To').fill('1800');
  await app.tap('Save');
  await stop('stints-unplayed');
  await app.tap('Lengthen the period');
  await stop('stints-period-length');
}

export async function stintsInPlay(app, stop) {
  await openMatch(app, secondHalf().goal(3));
  await stop('stints-live-flag');
  await app.tap('More', 'Minutes');
  await stop('stints-minutes');
  await app.tap(app.id('line-20').last(), app.id('stint').last());
  await stop('stints-open-ended');
}

import { buildTeam } from '../../test/builders';
import { unevenMatch } from '../../test/finishedMatches';
import { openMatch, secondHalf } from '../support/matches';
import { openSummary, scrollTo } from '../support/summary';

const THEIR_SQUAD = ['Unai', 'Rui Paz', 'Bartolomé Ferrer', 'Gorka'].map(
  (name, index) => ({ name, number: 3 * index + 1 }),
);

export async function theirCards(app, stop) {
  const opponent = buildTeam({
    kind: 'opponent',
    name: 'Unión Sur',
    colour: '#0B7A33',
    players: THEIR_SQUAD,
  });
  await openMatch(app, secondHalf({ opponent }));
  await app.tap('Yellow');
  await stop('their-card');
  await app.tap('Opp. number…', app.id('opp-4'), 'Yellow', 'Opp. number…');
  await stop('their-card-players');
  await app.tap('More numbers');
  await stop('their-card-numbers');
  await app.tap(app.id('opp-4'));
  await stop('their-countdown');
  await app.advance(25_000);
  await app.tap('Red', 'Opponent', app.text('It was earlier…'), 'Add number');
  await app.field('Number').waitFor();
  await stop('their-card-editor');
  await app.tap('Close', app.id('player-5'), app.id('player-1'));
  await stop('flying-goalkeeper');
}

export async function unevenSummary(app, stop) {
  await openSummary(app, unevenMatch());
  await scrollTo(app, 'Us and them');
  await stop('summary-sides');
  await scrollTo(app, 'Fours');
  await stop('summary-fours');
  await app.tap(app.tab('Players'));
  await app.id('line-21').scrollIntoViewIfNeeded();
  await stop('summary-players-scrolled');
}

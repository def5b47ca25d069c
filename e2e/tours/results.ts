import { buildTeam, draftMatch, LEO } from '../../test/builders';
import { expect } from '../support/app';

export async function enteringAResult(app, stop) {
  const team = buildTeam();
  team.players[1].availability = 'injured';
  await app.open(
    draftMatch({ team, guests: [LEO], details: { competition: 'League' } })
      .data,
  );
  await app.tap(
    app.tab('Matches'),
    app.id('match-row'),
    'More',
    'Enter a result',
  );
  await app.tap(
    ...[
      'Leo (Guest)',
      'Nico',
      'Marcos',
      'Nico',
      'Unión Sur',
      'Atlético Norte',
    ].map(name => `One goal more for ${name}`),
  );
  await expect(app.text('1 goal has no scorer')).toBeVisible();
  await stop('result-goals');
  const card = name => app.role('checkbox', name);
  await app.tap(
    app.tab('Assists'),
    'One assist more for Álex',
    app.tab('Cards'),
  );
  await app.tap(
    card('Second yellow card for Nico'),
    card('Yellow card for Álex'),
  );
  await stop('result-cards');
  await app.tap('Save result');
  await expect(app.text('Unknown scorer')).toBeVisible();
  await stop('result-summary');
  await app.tap(app.tab('Players'));
  await stop('result-players');
  await app.tap('Back', app.tab('Stats'));
  await app.text('cover 0 of 1 match').scrollIntoViewIfNeeded();
  await stop('result-stats');
}

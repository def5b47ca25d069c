import {
  buildTeam,
  draftMatch,
  LEO,
  liveMatch,
  SQUAD,
} from '../../test/builders';
import { expect } from '../support/app';
import { openMatch, secondHalf, withLongNames } from '../support/matches';

export async function live(app, stop) {
  await openMatch(app, secondHalf());
  await stop('live');
  await app.drag(app.id('player-10'), app.id('slot-PIV'), () =>
    stop('live-dragging'),
  );
  await app.tap('Goal');
  await stop('live-scorer');
  await app.tap(app.id('pick-20'), 'No assist');
  await stop('live-goal');
  await app.tap('Opp. foul', 'Yellow', app.id('pick-7'));
  await app.advance(36_000);
  await app.tap('Timeout');
  await stop('live-short');
  await app.tap(app.id('player-7'));
  await stop('live-refusal');
}

export async function liveSheets(app, stop) {
  const match = secondHalf();
  const guests = [
    { name: 'Samu', number: 17 },
    { name: 'Yeray', number: 22 },
  ];
  await openMatch(app, match, [
    liveMatch({ ...match, guests }).finish().record,
  ]);
  await app.tap('Sub', app.id('pick-9'), app.id('pick-10'));
  await stop('live-sub');
  await app.tap('Close', 'More');
  await stop('live-menu');
  await app.tap('Adjust clock');
  await stop('live-clock');
  await app.tap('Close', 'Add guest');
  await app.field('Name').fill('Gael');
  await app.field('Number').fill('7');
  await stop('live-guest');
  await app.tap('Close', 'Discard');
  if (await app.button('Log').isVisible()) {
    await app.tap('Log');
  }
  await stop('live-log');
  await app.tap(app.id('event-row').first());
  await expect(app.field('Minutes')).toBeVisible();
  await stop('live-edit');
}

export async function liveWithLongNames(app, stop) {
  const options = withLongNames();
  options.guests.push(
    ...[22, 23, 24, 25].map(number => ({ name: `Γιώργος ${number}`, number })),
  );
  await openMatch(
    app,
    secondHalf({ ...options, rules: { foulThreshold: 10 } }),
  );
  await stop('live-long');
  await app.tap('Sub');
  await stop('live-long-sub');
}

export async function interval(app, stop) {
  const match = liveMatch({ guests: [LEO] })
    .at('4:10')
    .goal(9, 7)
    .sub(8, 20)
    .at('18:40');
  await openMatch(app, match);
  await app.tap('More', 'End period');
  await stop('live-end-early');
  await app.tap(app.id('confirm'));
  await expect(app.button('Start period 2')).toBeVisible();
  await stop('interval');
}

export async function setup(app, stop) {
  const team = buildTeam({
    players: [...SQUAD, { number: 14, name: 'Jon', availability: 'injured' }],
  });
  const { data } = draftMatch({
    team,
    guests: [LEO],
    starters: [undefined, 4, 7, 20, 9],
    details: { competition: 'League' },
  });
  await app.open({
    ...data,
    matches: [
      ...data.matches,
      liveMatch({ team, opponent: data.teams[1] }).finish().record,
    ],
  });
  await app.tap(app.tab('Matches'), app.id('match-row').first());
  await expect(app.button('Start match')).toBeDisabled();
  await stop('setup-incomplete');
  await app.tap(app.id('player-1'), app.id('slot-GK'));
  await stop('setup');
  if (await app.button(/^Edit details/).isVisible()) {
    await app.tap(app.button(/^Edit details/));
  }
  await stop('setup-details');
  await app.tap(app.button(/^Time,/));
  await expect(app.button('Cancel')).toBeVisible();
  await stop('setup-time');
  await app.tap('Cancel', app.button(/^Date,/));
  await expect(app.button('Next month')).toBeVisible();
  await stop('setup-date');
  await app.field('Date').fill('12/25/2026');
  await app.tap('Done');
  await stop('setup-date-refused');
}

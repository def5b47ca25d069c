import { LEO, liveMatch } from '../../test/builders';
import { expect } from '../support/app';
import { openMatch, secondHalf } from '../support/matches';

export async function slips(app, stop) {
  await openMatch(app, secondHalf().event('oppFoul').event('foul', 4));
  await stop('slips-bench');
  await app.tap('Yellow', app.id('pick-4'));
  await stop('slips-one-tackle');
  await app.tap(app.text('It was earlier…'));
  await stop('slips-earlier');
  await app.tap('Close', app.id('clock'), '−1 min');
  await stop('slips-clock');
  await app.tap('Done', 'Yellow', app.id('pick-7'));
  await stop('slips-sent-off');
  await app.tap('Sub');
  await stop('slips-four-while-short');
  await app.tap(...[4, 1, 2, 3].map(number => app.id(`pick-${number}`)));
  await stop('slips-several-changes');
  await app.tap(app.id('four').first(), 'Undo line change');
  await stop('slips-redo');
}

export async function slipsAtKickOff(app, stop) {
  await openMatch(app, liveMatch({ guests: [LEO] }).sub(9, 10));
  await stop('slips-starting-five');
  await app.tap('More');
  await stop('slips-menu');
  await app.tap('End period');
  await expect(app.id('confirm')).toBeVisible();
  await stop('slips-untimed-period');
  await app.tap(app.id('confirm'), 'Start period 2', 'Undo start of period');
  await expect(app.button('Redo')).toBeVisible();
  await stop('slips-interval');
}

import { changeFormat } from '../../src/engine/match/commands/format';
import { draftMatch, liveMatch } from '../../test/builders';
import { intoShootout, kicks, levelTie, lostTie } from '../../test/cupTie';
import { expect } from '../support/app';
import { openSummary } from '../support/summary';

export async function cupExtraTime(app, stop) {
  await app.open(levelTie().event('foul', 4).at('20:00').data);
  await expect(app.button('Extra time')).toBeVisible();
  await stop('cup-level');
  await app.tap('Extra time');
  await expect(app.button('Start extra time')).toBeVisible();
  await stop('cup-before-extra-time');
  await app.tap('Start extra time');
  await stop('cup-extra-time');
  await app.tap('More');
  await stop('cup-menu');
  await app.tap('Format', 'Decrease period length', 'Decrease period length');
  await expect(app.text('That would cut off')).toBeVisible();
  await stop('cup-format');
  await app.tap('Close', 'Discard', 'More', 'Penalties');
  await expect(app.button('We kick first')).toBeVisible();
  await stop('cup-order');
}

export async function cupShootout(app, stop) {
  const match = intoShootout(levelTie().event('red', 13));
  await app.open(kicks(match, '+9 - -7 + +20 + + +').data);
  await app.tap(app.id('pick-4'));
  await stop('cup-our-kick');
  await app.tap('Scored', 'Scored', 'Scored');
  await expect(app.text('We win if they miss')).toBeVisible();
  await stop('cup-their-kick');
  await app.tap('Missed', 'Not yet');
  await stop('cup-decided');
  await app.tap(app.button(/^Our 5th kick/));
  await stop('cup-correct-kick');
  await app.tap('Close', 'More', 'Type the totals');
  await stop('cup-totals');
}

export async function cupSummary(app, stop) {
  const notes = 'They press high from kick-ins. Practise penalties.';
  await openSummary(app, lostTie({ details: { competition: 'Cup', notes } }));
  await stop('cup-summary');
  await app.text(notes).scrollIntoViewIfNeeded();
  await stop('cup-note');
}

export async function cupFormatOffer(app, stop) {
  const details = { competition: 'Winter Cup' };
  const draft = draftMatch({ details });
  const earlier = liveMatch({ ...draft, details });
  const rules = { ...earlier.record.match.settingsSnapshot, periods: 1 };
  earlier.run(changeFormat({ settingsSnapshot: { ...rules, periodMin: 12 } }));
  kicks(intoShootout(earlier, 'for', 3), '+ - + -').finish();
  await app.open({
    teams: draft.data.teams,
    matches: [draft.record, earlier.record],
  });
  await app.tap(app.tab('Matches'));
  await expect(app.id('match-row').last()).toContainText('2–0');
  await stop('cup-matches');
  await app.tap(app.id('match-row').first());
  await expect(app.text('Use the same format as before')).toBeVisible();
  await stop('cup-format-offer');
}

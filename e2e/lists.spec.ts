import { buildTeam } from '../test/builders';
import { expect, test } from './support/app';
import { chatList } from './support/lists';

test('a squad of 14 comes from a message in three gestures', async ({
  app,
}) => {
  await app.open({ teams: [buildTeam({ players: [] })] });
  await app.tap(app.id('team-row'));
  app.gestures = 0;
  await app.tap('Add a list', app.field('List'));
  await app.page.keyboard.insertText(`Saturday 10:30\n${chatList(14)}`);
  await app.tap('Add 14 players');
  await expect(app.id('squad-row')).toHaveCount(14);
  expect(app.gestures).toBe(3);
});

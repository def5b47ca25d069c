import { fireEvent, screen } from '@testing-library/react-native';
import { draftMatch, liveMatch, newId } from '../../../../test/builders';
import { pick, press, type } from '../../../../test/hands';
import { buildJuniors } from '../../../../test/juniors';
import { pressPlayer, renderMatch } from '../../../../test/setupScreen';
import { dataOn } from '../../../../test/storeData';

test('a reopened draft marks a starter who has been injured, benches a new player, and advises on cards', async () => {
  const draft = draftMatch();
  const details = { dateTime: '2020-12-19T10:00:00+00:00' };
  const last = liveMatch({ ...draft, details })
    .event('red', 9)
    .finish();
  const { players } = draft.team;
  players.push({ ...players[1], id: newId(), name: 'Noa', number: 30 });
  players[6].availability = 'injured';
  await renderMatch(draft, { matches: [last.record] });
  expect(await screen.findByTestId('slot-LW')).toHaveTextContent(
    /Iker.*Injured/,
  );
  expect(
    screen.getByRole('button', { name: /^30 Noa, bench/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Dani was sent off last match')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start match' })).toBeEnabled();
});

test('7 wears 15 and two are left out, through a change of team and back', async () => {
  const draft = draftMatch();
  const { device } = await renderMatch(draft, { teams: [buildJuniors()] });
  await pressPlayer(7);
  await press('Number');
  await type('Number', '15');
  await press('Save');
  await press('More');
  await press('Leave out several');
  await fireEvent.press(await screen.findByTestId('pick-2'));
  await fireEvent.press(screen.getByTestId('pick-3'));
  await press('Leave out 2 players');
  await pick('Team', 'Atlético Norte B');
  await pick('Team', 'Atlético Norte');
  await press('Start match');
  await screen.findByTestId('clock');

  expect(screen.getByTestId('slot-LW')).toHaveTextContent(/^15Iker/);
  expect(screen.getAllByTestId(/^player-/)).toHaveLength(10);
  expect((await dataOn(device)).teams).toContainEqual(draft.team);
});

test.each([
  ['Use today’s date', false],
  ['Keep 3 Jan 2020', true],
])('a chosen date that has passed asks: %s', async (answer, isKept) => {
  const details = { dateTime: '2020-01-03T19:00:00+01:00', season: '2019/20' };
  const { device } = await renderMatch(draftMatch({ details }));
  await press('Start match');
  await press(answer);
  await screen.findByTestId('clock');
  const [{ match }] = (await dataOn(device)).matches;
  expect(match.dateTime === details.dateTime).toBe(isKept);
  expect(match.season === details.season).toBe(isKept);
});

test('a draft is in view once saved, whatever Matches was filtered by', async () => {
  await renderMatch(liveMatch({ details: { competition: 'Cup' } }).finish());
  await press('Back');
  await pick('Competition', 'Cup');
  await press('New match');
  await type('Opponent', 'Ribera');
  await press('Save draft');
  expect(await screen.findByText('Drafts')).toBeOnTheScreen();
  expect(screen.getAllByTestId('match-row')[0]).toHaveTextContent(/Ribera/);
});

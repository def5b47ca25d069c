import { screen } from '@testing-library/react-native';
import { draftMatch, LEO, liveMatch, newId } from '../../../../test/builders';
import { pick, press, type } from '../../../../test/hands';
import { buildJuniors } from '../../../../test/juniors';
import { pressPlayer, renderMatch } from '../../../../test/setupScreen';

const withLeo = () => draftMatch({ guests: [LEO], starters: [1, 4, 7, 20, 9] });
const button = name => screen.queryByRole('button', { name });

async function guestFormAfter(guests) {
  const draft = draftMatch();
  const last = liveMatch({ ...draft, guests }).finish();
  await renderMatch(draft, { teams: [buildJuniors()], matches: [last.record] });
  await press('Add guest');
}

test('a typed name narrows the offers, and a typed number goes with the one tapped', async () => {
  await guestFormAfter([{ name: 'Samu' }, LEO]);
  await type('Name', 'SA');
  expect(button('Leo · 20')).toBeNull();
  expect(button('Gael · 15')).toBeNull();
  await type('Number', '55');
  await press('Samu');
  await press('Biel · 7');
  await screen.findByText('7 is taken, so Biel wears 12.');
  await press('Gael · 15');
  await press('Gael · 15', 'checkbox');
  await type('Name', 'Noa');
  await press('Done');

  expect(
    await screen.findByRole('button', { name: /^Noa, Guest/ }),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('player-55')).toHaveTextContent(/Samu/);
  expect(screen.getByTestId('player-12')).toHaveTextContent(/Biel.*Guest/);
  expect(screen.queryByTestId('player-15')).toBeNull();
});

test('two unnumbered guests called Pablo are told apart, and both can come back', async () => {
  await guestFormAfter([{ name: 'Pablo' }, { name: 'Pablo' }]);
  await press('Pablo');
  await press('Pablo (2)');
  expect(
    await screen.findByText('Pablo and Pablo (2) are on the bench.'),
  ).toBeOnTheScreen();
});

test('Add to squad makes the guest that player, in the same slot', async () => {
  await renderMatch(withLeo());
  await pressPlayer(20);
  await press('Edit guest');
  await press('Add to squad');
  await screen.findByText('New player');
  await type('Name', 'Leonardo Paz');
  await type('Number', '12');
  await press('Save');
  expect(
    await screen.findByRole('button', { name: '12 Leonardo, Right wing' }),
  ).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^player-/)).toHaveLength(13);
});

test.each([
  ['Same person', '12 Leo, Right wing', 13],
  ['Two people', '20 Leo, Guest, Right wing', 14],
])(
  'a guest’s namesake is added in Teams: %s',
  async (answer, winger, listed) => {
    const draft = withLeo();
    draft.team.players.push({
      ...draft.team.players[1],
      id: newId(),
      name: 'Leo García',
      number: 12,
    });
    await renderMatch(draft);
    await press(answer);
    expect(
      await screen.findByRole('button', { name: winger }),
    ).toBeOnTheScreen();
    expect(screen.getAllByTestId(/^player-/)).toHaveLength(listed);
  },
);

test('after the match a guest turns out to be a squad player', async () => {
  await renderMatch(
    liveMatch({ guests: [LEO] })
      .sub(9, 20)
      .goal(20)
      .finish(),
  );
  await press('Players', 'tab');
  await press('More');
  await press('Guests and late arrivals');
  await press('Leo · 20');
  await pick('Really a squad player\\?', '2 Hugo Peña');
  await press('Turn into player');
  expect(await screen.findByTestId('line-20')).toHaveTextContent(/Hugo/);
  expect(screen.queryByTestId('line-2')).toBeNull();
});

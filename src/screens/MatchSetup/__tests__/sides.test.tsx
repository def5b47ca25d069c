import { screen } from '@testing-library/react-native';
import { buildOpponent, buildTeam, liveMatch } from '../../../../test/builders';
import { press, type } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';
import { dataOn } from '../../../../test/storeData';

test('with the only team archived, New match offers to restore it', async () => {
  const record = buildTeam();
  record.team.archived = true;
  const { device } = await renderApp({ teams: [record] });
  await press('Matches', 'tab');
  await press('New match');
  await press('Restore');
  await screen.findByText('Atlético Norte restored');
  expect(screen.getByText('Atlético Norte against')).toBeOnTheScreen();
  expect((await dataOn(device)).teams[0].team.archived).toBe(false);
});

test('a known opponent brings this team’s last meeting with them, which opens the notes', async () => {
  const [team, other] = [buildTeam(), buildTeam({ name: 'Norte B' })];
  const opponent = buildOpponent();
  opponent.team.notes = 'They press high';
  other.team.archived = true;
  const on = (side, day) =>
    liveMatch({
      team: side,
      opponent,
      details: { dateTime: `${day}T12:00:00Z` },
    });
  const matches = [
    on(team, '2026-10-03').event('oppGoal'),
    on(team, '2026-11-07').goal(9),
    on(other, '2026-12-05'),
  ].map(match => match.finish().record);
  await renderApp({ teams: [team, other, opponent], matches });
  await press('Set up the next match');
  await type('Opponent', 'union');
  expect(screen.queryByTestId('last-meeting')).toBeNull();
  await type('Opponent', 'union sur');
  await press('Last meeting: Win 1–0, 7 November 2026, Notes');
  expect(await screen.findByText('They press high')).toBeOnTheScreen();
  expect(screen.getAllByTestId('meeting-row')).toHaveLength(2);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { buildOpponent, buildTeam, liveMatch } from '../../../../test/builders';
import { pick, press } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';
import { enteredResult } from '../../../../test/results';

const sides = { team: buildTeam(), opponent: buildOpponent() };
const on = (day, competition) => ({
  ...sides,
  details: { dateTime: `2026-${day}T19:30:00+01:00`, competition },
});
const league = liveMatch(on('11-14', 'League'))
  .at('3:00')
  .goal(9, 7)
  .event('save', 1)
  .event('oppGoal')
  .at('12:00')
  .sub(9, 10)
  .sub(1, 13)
  .event('oppGoal')
  .finish();
const matches = [league.record, enteredResult(on('11-07', 'Cup')).record];

const tapFirst = async testID =>
  fireEvent.press((await screen.findAllByTestId(testID))[0]);
const totals = async () =>
  (await screen.findAllByTestId(/^total-/))
    .map(({ props }) => props.children)
    .join(' ');

test('a squad player’s totals follow the filters, their matches open, and their availability changes', async () => {
  await renderApp({ teams: Object.values(sides), matches });
  await tapFirst('team-row');
  await press(/^9 Dani/);
  expect(await totals()).toBe('2 12 3 0 0');
  expect(screen.getByTestId('minutes-bars')).toHaveAccessibleName(
    'Minutes: 12',
  );
  await pick('Competition', 'Cup');
  expect(await totals()).toBe('1 – 2 0 –');

  await tapFirst('appearance');
  expect(await screen.findByTestId('score')).toHaveTextContent('5 – 3');
  await press('Back');
  await pick('Availability', 'Injured');
  await press('Back');
  expect(
    await screen.findByRole('button', { name: /^9 Dani.*Injured/ }),
  ).toBeVisible();

  await press(/^1 Álex/);
  expect(await screen.findByTestId('total-conceded')).toHaveTextContent('1');
  expect(
    screen.getByText('14 Nov · 12 min · 1 save · 1 conceded'),
  ).toBeVisible();
});

test('a former player’s page opens from the chart under Stats’ filter, with nothing to edit', async () => {
  const players = sides.team.players.filter(({ number }) => number !== 9);
  await renderApp({
    teams: [{ ...sides.team, players }, sides.opponent],
    matches,
  });
  await press('Stats', 'tab');
  await pick('Competition', 'League');
  await tapFirst('scorer');
  expect(await totals()).toBe('1 12 1 0 0');
  expect(screen.getByRole('heading', { name: 'Dani Castro' })).toBeVisible();
  expect(screen.getByText('Former player')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Edit player' })).toBeNull();
});

test('Stats’ opponent follows to the page until it is dropped, and a deleted match leads back there', async () => {
  const other = buildOpponent('Ribera');
  const away = liveMatch({ ...on('10-03'), opponent: other })
    .goal(9)
    .finish();
  await renderApp({
    teams: [...Object.values(sides), other],
    matches: [...matches, away.record],
  });
  await press('Stats', 'tab');
  await pick('Opponent', 'Ribera');
  await tapFirst('scorer');
  expect(await screen.findByTestId('total-goals')).toHaveTextContent('1');
  await press('Against Ribera', 'checkbox');
  expect(screen.getByTestId('total-goals')).toHaveTextContent('4');

  await tapFirst('appearance');
  await press('More');
  await press('Delete');
  await screen.findByText('Delete this match?');
  await press('Delete match');
  expect(await screen.findByTestId('total-goals')).toHaveTextContent('3');
});

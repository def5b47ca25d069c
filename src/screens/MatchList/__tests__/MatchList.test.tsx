import { fireEvent, screen } from '@testing-library/react-native';
import { buildOpponent, buildTeam, liveMatch } from '../../../../test/builders';
import { pick, press, type } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';
import { resize, turn } from '../../../../test/turn';

const [team, juniors] = [
  buildTeam(),
  buildTeam({ name: 'Norte Juvenil', shortName: 'JUV' }),
];
const opponent = buildOpponent();
const on = (day, side = team) =>
  liveMatch({
    team: side,
    opponent,
    details: { dateTime: `2026-${day}T19:30:00+01:00` },
  });
const latest = on('12-12').goal(9).goal(9).finish();
const earlier = on('11-07', juniors).event('oppGoal').finish();

async function openAt(...size) {
  await resize(...size);
  await renderApp({
    teams: [team, juniors, opponent],
    matches: [latest.record, earlier.record],
  });
  await press('Matches', 'tab');
  return screen.findAllByTestId('match-row');
}

test('with two teams each row names its own on one line, until one is chosen', async () => {
  expect(await openAt(360, 640)).toHaveLength(2);
  expect(screen.getByText('JUV · 7 Nov · Home')).toHaveProp('numberOfLines', 1);
  await pick('Team', 'Norte Juvenil');
  expect(screen.getByTestId('match-row')).toHaveTextContent(
    /Sur7 Nov · Home0–1/,
  );
});

describe('a tablet’s pane', () => {
  test('follows its match to another date', async () => {
    await openAt(1133, 744);
    await press('More');
    await press('Edit details');
    await press(/^Date, /);
    await fireEvent.changeText(
      await screen.findByDisplayValue('12/12/2026'),
      '03/10/2026',
    );
    await press('Done');
    await press('Save');
    await press('Timeline', 'tab');
    expect(screen.getAllByTestId('match-row')[1]).toHaveTextContent(/3 Oct/);
    expect(screen.getByTestId('score')).toHaveTextContent('2 – 0');
  });

  test('follows its match when the end is undone', async () => {
    await resize(1133, 744);
    const { data } = on('12-19').goal(9).goal(9);
    await renderApp({ ...data, matches: [...data.matches, earlier.record] });
    await press('More');
    await press('End match');
    await fireEvent.press(await screen.findByTestId('confirm'));
    await screen.findByRole('tab', { name: 'Timeline' });
    await press('Back');
    await screen.findAllByTestId('match-row');
    await press('Timeline', 'tab');
    await press(/^Undo/);
    await press('Open the match');
    expect(await screen.findByRole('button', { name: 'Goal' })).toBeVisible();
    expect(screen.getByTestId('score')).toHaveTextContent('2 – 0');
  });

  test('stays with its form when a turn leaves no room for the list', async () => {
    await openAt(1133, 744);
    await press('More');
    await press('Edit details');
    await type('Venue', 'Pabellón Sur');
    await turn();
    await press('Save');
    expect(await screen.findByText('Pabellón Sur')).toBeVisible();
    expect(screen.queryByTestId('match-row')).toBeNull();

    await press('Back');
    expect(screen.getAllByTestId('match-row')).toHaveLength(2);
  });
});

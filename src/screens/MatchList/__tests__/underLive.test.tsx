import { act, fireEvent, screen } from '@testing-library/react-native';
import { LEO, liveMatch } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { addGuest } from '../../../engine/guests/roster';
import { adjustClock } from '../../../engine/match/commands/clock';
import { runOnMatch, tick } from '../../../store/matches';

const mockRedrawn = jest.fn();
function mockProfiled(name, Screen) {
  const { Profiler } = require('react');
  return {
    [name]: () => (
      <Profiler id={name} onRender={id => mockRedrawn(id)}>
        <Screen />
      </Profiler>
    ),
  };
}
jest.mock('..', () =>
  mockProfiled('MatchList', jest.requireActual('..').MatchList),
);
jest.mock('../../Stats', () =>
  mockProfiled('Stats', jest.requireActual('../../Stats').Stats),
);

const press = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('Matches and Stats are not redrawn under Live, and catch up on coming back', async () => {
  const match = liveMatch();
  const earlier = liveMatch(match).goal(9).finish();
  await renderApp({
    teams: match.data.teams,
    matches: [match.record, earlier.record],
  });
  await press('tab', 'Stats');
  expect(await screen.findByTestId('record-goals')).toHaveTextContent('1–0');
  await press('tab', 'Matches');
  await press('button', /Back to the match/);
  await screen.findByTestId('clock');
  expect(mockRedrawn).toHaveBeenCalledWith('MatchList');
  expect(mockRedrawn).toHaveBeenCalledWith('Stats');
  mockRedrawn.mockClear();

  const { id } = match.record.match;
  await press('button', 'Opp. goal');
  await act(async () => {
    runOnMatch(id, addGuest(LEO));
    runOnMatch(id, adjustClock(10_000));
    tick(id);
  });
  expect(screen.getByTestId('clock')).toHaveTextContent('19:50');
  expect(mockRedrawn).not.toHaveBeenCalled();

  await press('button', 'Back');
  const [card] = await screen.findAllByTestId('match-row');
  expect(card).toHaveTextContent(/19:50.*0 – 1/);
});

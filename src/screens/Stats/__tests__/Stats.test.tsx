import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  buildOpponent,
  buildTeam,
  liveMatch,
  SQUAD,
} from '../../../../test/builders';
import { Platform } from 'react-native';
import { pick, press } from '../../../../test/hands';
import { printer } from '../../../../test/htmlToPdf';
import { phone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { resize } from '../../../../test/turn';
import { deleteMatch } from '../../../store/matches';
import { removeTeam } from '../../../store/teams';

const team = buildTeam({
  players: SQUAD.map(each =>
    [7, 9].includes(each.number) ? { ...each, name: 'Dani' } : each,
  ),
});
const juniors = buildTeam({ name: 'Norte Juvenil' });
const [union, ribera] = [buildOpponent(), buildOpponent('CD Ribera')];
const on = (day, { competition, ...sides } = {}) =>
  liveMatch({
    team,
    opponent: union,
    ...sides,
    details: { dateTime: `2026-${day}T19:30:00+01:00`, competition },
  });

async function openStats(...matches) {
  await resize(360, 640);
  await renderApp({
    teams: [team, juniors, union, ribera],
    matches: matches.map(({ record }) => record),
  });
  await press('Stats', 'tab');
  await screen.findByTestId('record-goals');
}

const column = testID =>
  screen
    .getAllByTestId('rank-row')
    .map(row => within(row).getByTestId(testID).props.children);
const goals = () => screen.getByTestId('record-goals');

test('on a phone the chosen figure is in view, namesakes differ, and nothing has no rank', async () => {
  await openStats(
    on('11-07').goal(9).goal(9).goal(7).event('save', 1).finish(),
  );
  expect(column('name').slice(0, 2)).toEqual(['Dani #9', 'Dani #7']);
  expect(column('rank').filter(Boolean)).toEqual([1, 2]);
  expect(screen.getAllByTestId('scorer')[1]).toHaveAccessibleName(
    'Dani #7, 1 goal',
  );

  await press('Other figures');
  await press('Sort by saves');
  expect([column('name')[0], column('saves')[0]]).toEqual(['Álex', '1']);
  await press('Sort by red cards');
  expect(column('rank').filter(Boolean)).toEqual([]);
});

test('a match that was never ended is said to be left out, and counts once it is', async () => {
  await openStats(on('11-07').goal(9).finish(), on('11-14').goal(7));
  expect(screen.getByText('Left out until it is ended')).toBeVisible();
  expect(goals()).toHaveTextContent('1–0');

  await fireEvent.press(screen.getByTestId('unended-match'));
  await press('More');
  await press('End match');
  await fireEvent.press(await screen.findByTestId('confirm'));
  await screen.findByRole('tab', { name: 'Timeline' });
  await press('Back');
  await waitFor(() => expect(goals()).toHaveTextContent('2–0'));
  expect(screen.queryByTestId('unended-match')).toBeNull();
});

test('the team stays when its latest match is deleted, and a deleted opponent leaves the filter', async () => {
  const latest = on('11-21', { opponent: ribera }).goal(9).finish();
  await openStats(
    on('11-07').goal(9).finish(),
    on('11-14', { team: juniors }).event('oppGoal').finish(),
    latest,
  );
  await pick('Opponent', 'CD Ribera');
  await act(async () => {
    deleteMatch(latest.record.match.id);
    removeTeam(ribera.team.id);
  });
  expect(goals()).toHaveTextContent('1–0');
  expect(screen.queryByRole('button', { name: 'Clear filters' })).toBeNull();
});

test('an export follows the filters', async () => {
  await openStats(
    on('11-07', { competition: 'Cup' }).goal(7).finish(),
    on('11-14').goal(9).goal(9).finish(),
  );
  await pick('Competition', 'Cup');
  await press('Export');
  await press('Players as CSV');
  if (Platform.OS === 'android') {
    await press('Share');
  }
  await waitFor(() =>
    expect(phone.shared).toMatchObject([
      {
        name: 'atletico-norte-cup-players.csv',
        type: 'text/csv',
        text: expect.stringMatching(
          /^\uFEFFPlayer,.*\r\nDani #7,7,1,.*\r\nAdrián/,
        ),
      },
    ]),
  );

  await press('Export');
  await press('Season PDF');
  await waitFor(() =>
    expect(phone.shared[1]).toMatchObject({
      name: 'atletico-norte-cup-season-report.pdf',
    }),
  );
  expect(printer.jobs[0].html).toMatch(/1–0.*Dani #7.*Dani #9/s);
});

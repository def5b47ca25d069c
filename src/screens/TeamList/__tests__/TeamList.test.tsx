import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildOpponent,
  buildTeam,
  draftMatch,
  liveMatch,
} from '../../../../test/builders';
import { pick, press, type } from '../../../../test/hands';
import { phone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { dataOn } from '../../../../test/storeData';
import { teamFileOf } from '../../../engine/files/fileContents';
import { useTeamChoice } from '../../../flows/teams/teamNavigation';

const openFirst = async testID =>
  fireEvent.press((await screen.findAllByTestId(testID))[0]);

beforeEach(() => useTeamChoice.setState({ kind: 'own' }, true));

test('an opponent that is imported from the empty Own list is shown', async () => {
  await renderApp();
  phone.picked = {
    name: 'sur.json',
    text: JSON.stringify(teamFileOf(buildOpponent(), 0)),
  };
  await press('Import file');
  expect(await screen.findByTestId('team-row')).toHaveTextContent(/Unión Sur/);
});

test('a team with unsaved edits is archived only after the question', async () => {
  const { device } = await renderApp({ teams: [buildTeam()] });
  const stored = async () => (await dataOn(device)).teams[0].team;
  await openFirst('team-row');
  await press('Edit team');
  await type('Notes', 'Folded in May');
  await press('Archive team');
  await press('Keep editing');
  expect(await stored()).toMatchObject({ archived: false });

  await press('Archive team');
  await press('Save and archive');
  await screen.findByText('Atlético Norte archived');
  expect(await stored()).toMatchObject({
    archived: true,
    notes: 'Folded in May',
  });
});

test('renaming to a name that is there leads to pairing the players', async () => {
  const known = buildTeam({
    name: 'Norte',
    players: [{ name: 'Francisco Gil' }, { name: 'Iker' }],
  });
  const other = buildTeam({
    name: 'At. Norte',
    players: [{ name: 'Paco' }, { name: 'Iker' }],
  });
  const { device } = await renderApp({ teams: [known, other] });
  await openFirst('team-row');
  await press('Edit team');
  await type('Name', 'norte');
  await press('Save');
  await press('Same team');
  await screen.findByText('Who is who · 1 of 2 paired');
  await pick('Paco is', 'Francisco Gil');
  await press('Merge');
  await screen.findByText('Merged into Norte');
  expect((await dataOn(device)).teams).toMatchObject([
    { players: known.players },
  ]);
});

test('an opponent’s row and page give the record against them, and each match opens', async () => {
  const opponent = buildOpponent();
  const [first, second] = [buildTeam(), buildTeam({ name: 'Norte B' })];
  const matches = [
    liveMatch({ team: first, opponent }).goal(9).goal(7).finish(),
    liveMatch({ team: second, opponent }).event('oppGoal').finish(),
  ].map(({ record }) => record);
  const { device } = await renderApp({
    teams: [first, second, opponent],
    matches,
  });
  const read = [];
  device.beforeRead = keys => read.push(...keys);
  await press('Opponents', 'tab');
  await screen.findByText('1 win · 1 loss · Goals 2–1');
  await openFirst('team-row');
  expect(await screen.findByTestId('record-goals')).toHaveTextContent('2–1');
  await pick('Team', 'Norte B');
  expect(screen.getByTestId('record-goals')).toHaveTextContent('0–1');
  expect(read.filter(key => key.startsWith('match:'))).toEqual([]);

  await fireEvent.press(screen.getByTestId('meeting-row'));
  expect(await screen.findByTestId('score')).toHaveTextContent('0 – 1');
});

test('a long run of meetings starts with the last five, and is then drawn as it comes into view', async () => {
  const sides = { team: buildTeam(), opponent: buildOpponent() };
  const matches = Array.from(
    { length: 60 },
    () => liveMatch(sides).finish().record,
  );
  await renderApp({ teams: Object.values(sides), matches });
  await press('Opponents', 'tab');
  await openFirst('team-row');
  expect(await screen.findAllByTestId('meeting-row')).toHaveLength(5);
  await press('Show all 60 matches');
  await waitFor(() =>
    expect(screen.getAllByTestId('meeting-row').length).toBeGreaterThan(5),
  );
  expect(screen.getAllByTestId('meeting-row').length).toBeLessThan(30);
});

test('an own team shows its form, and its live, next and last matches', async () => {
  const sides = { team: buildTeam(), opponent: buildOpponent() };
  const matches = [
    liveMatch(sides).goal(9).goal(9),
    draftMatch({ ...sides, details: { undated: true } }),
    liveMatch(sides).event('oppGoal').finish(),
  ].map(({ record }) => record);
  await renderApp({ teams: Object.values(sides), matches });
  await screen.findByLabelText(/Recent form, latest last: Loss$/);
  const [live, next, last] = screen.getAllByTestId('team-match');
  expect(live).toHaveAccessibleName(/Unión Sur, Live 2–0/);
  expect(next).toHaveAccessibleName(/Draft, Up next/);
  expect(last).toHaveAccessibleName(/Loss 0–1/);
});

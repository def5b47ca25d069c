import { screen, waitFor } from '@testing-library/react-native';
import { buildOpponent, liveMatch } from '../../../../test/builders';
import { press, type } from '../../../../test/hands';
import { renderMatch } from '../../../../test/setupScreen';
import { dataOn } from '../../../../test/storeData';

const LONG_AGO = '2020-01-03T19:00:00+01:00';

async function edit(field, text) {
  await press('More');
  await press('Edit details');
  await type(field, text);
  await press('Save');
  await screen.findByRole('button', { name: 'More' });
}

const opponentsOn = async device =>
  (await dataOn(device)).teams
    .flatMap(({ team }) => (team.kind === 'opponent' ? team.name : []))
    .sort();

test('a new spelling of the match’s own opponent or competition is kept', async () => {
  const match = liveMatch({
    opponent: buildOpponent('Union sur'),
    details: { competition: 'copa' },
  }).finish();
  const older = liveMatch({
    ...match,
    details: { competition: 'copa', dateTime: LONG_AGO },
  }).finish();
  const { device } = await renderMatch(match, { matches: [older.record] });
  await edit('Opponent', 'Unión Sur');
  await edit('Competition', 'Copa');
  expect(await opponentsOn(device)).toEqual(['Unión Sur']);
  expect(screen.getByText('Copa')).toBeOnTheScreen();
});

test('correcting an opponent removes the typo that this match created, and no other team', async () => {
  const { device } = await renderMatch(liveMatch().finish());
  await edit('Opponent', 'Ribrea');
  expect(await opponentsOn(device)).toEqual(['Ribrea', 'Unión Sur']);
  await edit('Opponent', 'Ribera');
  await waitFor(async () =>
    expect(await opponentsOn(device)).toEqual(['Ribera', 'Unión Sur']),
  );
});

test('an opponent that this match created stays once another match is against it', async () => {
  const match = liveMatch({ details: { createdOpponent: true } }).finish();
  const older = liveMatch({
    ...match,
    details: { dateTime: LONG_AGO },
  }).finish();
  const { device } = await renderMatch(match, { matches: [older.record] });
  await edit('Opponent', 'Ribera');
  expect(await opponentsOn(device)).toEqual(['Ribera', 'Unión Sur']);
});

test('a note is kept with the match, and shows in its summary', async () => {
  const { device } = await renderMatch(liveMatch().finish());
  await edit('Notes', 'They press high.');
  expect(screen.getByText('They press high.')).toBeOnTheScreen();
  expect((await dataOn(device)).matches[0].match.notes).toBe(
    'They press high.',
  );
});

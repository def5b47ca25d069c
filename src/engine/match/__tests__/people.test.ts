import { buildTeam, draftMatch, liveMatch } from '../../../../test/builders';
import { peopleOf } from '../queries/people';

const shortNames = (...guests) => {
  const team = buildTeam({ players: [] });
  const { record } = draftMatch({ team, guests, starters: [] });
  return [...peopleOf(record.players).values()].map(each => each.shortName);
};

test.each([
  [
    ['Dani Castro', 'Iker Muñoz'],
    ['Dani', 'Iker'],
  ],
  [
    ['Dani Castro', 'Dani Mora', 'Dani'],
    ['Dani C.', 'Dani M.', 'Dani'],
  ],
  [
    ['Dani Castro', 'Dani Cano'],
    ['Dani Castro', 'Dani Cano'],
  ],
  [
    ['Alejandro Mora Gil', 'Alejandro Muñoz Paz', 'Alejandro Muñoz Rey'],
    ['A. Mora', 'A. Muñoz Paz', 'A. Muñoz Rey'],
  ],
  [
    ['Álex de la Cruz', 'alex ruiz'],
    ['Álex C.', 'alex r.'],
  ],
  [
    ['Иван Петров', 'Иван Сидоров'],
    ['Иван П.', 'Иван С.'],
  ],
  [
    ['Big Dave', 'Little Dave Smith', 'Dave Jones', 'J. Ruiz'],
    ['Big Dave', 'Little Dave', 'Dave', 'J. Ruiz'],
  ],
  [
    ['Leo 🇧🇷', 'Leo 🇧🇪', '🇵🇹 Rui Paz'],
    ['Leo 🇧🇷', 'Leo 🇧🇪', '🇵🇹 Rui'],
  ],
])('%j go by %j', (names, expected) => {
  expect(shortNames(...names.map(name => ({ name })))).toEqual(expected);
});

test('namesakes are told apart by their shirts', () => {
  expect(
    shortNames({ name: 'Leo', number: 20 }, { name: 'Leo', number: 21 }),
  ).toEqual(['Leo #20', 'Leo #21']);
});

test('a player has today’s name and the number that was worn, and keeps a name once deleted', () => {
  const { record, team, id } = liveMatch();
  const renamed = team.players.map(each => ({
    ...each,
    name: 'Ike',
    number: 77,
  }));
  expect(peopleOf(record.players, renamed).get(id(7))).toMatchObject({
    name: 'Ike',
    number: 7,
  });
  expect(peopleOf(record.players, []).get(id(7)).name).toBe('Iker Muñoz');
});

test('a nickname in quotes is the short name, unless another player has it too', () => {
  const names = ['Juan Ruiz "Juanqui"', 'José “Pepe” Gil', 'Pepe Mora'];
  expect(shortNames(...names.map(name => ({ name })))).toEqual([
    'Juanqui',
    'José',
    'Pepe M.',
  ]);
});

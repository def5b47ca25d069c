import fc from 'fast-check';
import range from 'lodash/range';
import * as v from 'valibot';
import { buildTeam, KICK_OFF, newId } from '../../../../test/builders';
import { workbook } from '../../../../test/workbook';
import { playerSchema } from '../../../domain/team';
import {
  addPlayers,
  previewOf,
  tickedPlayers,
  withRowChange,
} from '../preview';
import { countFacts, readList } from '../readList';
import { isWorkbook, readWorkbook } from '../workbook';
import { SHAPES } from './shapes';

const read = (text, chosen = {}) => readList(text, chosen, KICK_OFF);
const preview = (text, { squad = [], changes = new Map(), chosen } = {}) =>
  previewOf(read(text, chosen).value.entries, { id: 't', squad }, changes);
const players = (text, chosen) =>
  tickedPlayers(preview(text, { chosen })).map(each =>
    [
      each.number,
      each.name,
      each.position,
      each.foot,
      each.birthDate,
      each.captain && 'captain',
    ]
      .filter(Boolean)
      .join(' '),
  );
const manyNames = count =>
  range(count)
    .map(at => `Ana M${String.fromCharCode(97 + (at % 26), 97 + at / 26)}zo`)
    .join('\n');

test.each(SHAPES)('reads %s', (_, text, expected) => {
  expect(players(text)).toEqual(expected);
});

test.each([
  [
    '1. Álex\n2. Hugo',
    { numbers: 'order' },
    { numbers: 'shirts' },
    ['1 Álex', '2 Hugo'],
  ],
  [
    '1 Álex\n2 Hugo\n4 Nico',
    { numbers: 'shirts' },
    { numbers: 'order' },
    ['Álex', 'Hugo', 'Nico'],
  ],
  [
    'Nº;Nome\n1;Álex\n2;Hugo',
    { numbers: 'shirts' },
    { numbers: 'order' },
    ['Álex', 'Hugo'],
  ],
  [
    'Name,Born\nÁlex,04/05/2011',
    { dates: 'dayFirst' },
    { dates: 'monthFirst' },
    ['Álex 2011-04-05'],
  ],
  [
    'Álex 25/4/11\nHugo 4/25/11\nNico 1/2/11',
    { dates: 'dayFirst' },
    { dates: 'monthFirst' },
    ['Álex 2011-04-25', 'Hugo 2011-04-25', 'Nico 2011-01-02'],
  ],
  [
    'Peña Gil, Juan Luis',
    { commas: 'twoPlayers' },
    { commas: 'surnameFirst' },
    ['Juan Luis Peña Gil'],
  ],
  [
    'Álex, Hugo\nNico, Dani',
    { commas: 'surnameFirst' },
    { commas: 'twoPlayers' },
    ['Álex', 'Hugo', 'Nico', 'Dani'],
  ],
])('%j reads two ways, and says so', (text, likely, other, expected) => {
  expect(read(text).value.open).toEqual(likely);
  expect(read(text, other).value.open).toEqual(other);
  expect(players(text, other)).toEqual(expected);
});

test.each([
  '13 Álex\n4 Hugo',
  '1. Álex\n2. Hugo\n\n1. Nico',
  'Dorsal,Nombre\n1,Álex\n2,Hugo',
  'Álex 04/05/2011\nHugo 05/23/2011',
])('%j leaves nothing to ask', text => {
  expect(read(text).value.open).toEqual({});
});

test('what is not read is kept to be shown', () => {
  const { entries, ignoredColumns } = read(
    'Name,Shirt,Position,Born,Fee\nÁlex - on trial,100,Universal,31/02/2011,20',
  ).value;
  expect(entries[0].ignored).toEqual([
    'on trial',
    '100',
    'Universal',
    '31/02/2011',
  ]);
  expect(ignoredColumns).toEqual(['Fee']);
  expect(
    read('Nome,Apelido\nRui Paz,Ruizinho\nLeo Mora,Leozão').value
      .ignoredColumns,
  ).toEqual(['Apelido']);
  expect(read('Rui says: Leo, Gil, Ana').value.entries[0]).toMatchObject({
    kind: 'other',
    name: 'Rui says',
  });
  expect(read('Rui 7 G\nLeo 9 M\nGil 4 G').value.ignoredColumns).toEqual([
    'G/M',
  ]);
});

test('only new players start ticked, and other lines come last', () => {
  const rows = preview(
    'Saturday, blue kit\ndani  castro\nIker\nHugo #20\nGael\nGael\nVasco (coach)',
    { squad: buildTeam().players },
  );
  expect(
    rows.map(row => [row.player.name, row.isTicked || row.doubt.code]),
  ).toEqual([
    ['Dani Castro', 'inSquad'],
    ['Iker', 'likeInSquad'],
    ['Hugo', true],
    ['Gael', true],
    ['Gael', 'repeated'],
    ['Vasco', 'staff'],
    ['Saturday, blue kit', 'other'],
  ]);
});

test('a clash adds nobody until it is settled, and the change outlives a new line', () => {
  const team = buildTeam();
  const squad = team.players;
  const text = '20 Gael (C)\n20 Unai\n7 Joel';
  const rows = preview(text, { squad });
  const add = each => addPlayers(tickedPlayers(each), newId)(team);
  expect(rows.map(row => row.clashesWith.name)).toEqual([
    'Unai',
    'Gael',
    'Iker Muñoz',
  ]);
  expect(add(rows).reason.code).toBe('numberTakenInSquad');

  let changes = withRowChange(new Map(), rows[1].player.id, {
    number: 21,
    captain: true,
  });
  changes = withRowChange(changes, rows[2].player.id, { isTicked: false });
  const after = add(preview(`30 Aitor\n${text}`, { squad, changes })).value
    .players;
  expect(after.slice(squad.length).map(each => each.number)).toEqual([
    30, 20, 21,
  ]);
  expect(after.filter(each => each.captain)).toMatchObject([{ name: 'Unai' }]);
});

test('a list keeps to the limits of a squad and of a file', () => {
  expect(players(manyNames(99))).toHaveLength(99);
  expect(read(manyNames(100)).reason.code).toBe('listTooLong');
  expect(read('Ana,'.repeat(100_000)).reason.code).toBe('listTooLong');
  expect(read('a'.repeat(2 ** 20 + 1)).reason.code).toBe('listTooLarge');
  expect(
    addPlayers(tickedPlayers(preview(manyNames(88))), newId)(buildTeam())
      .reason,
  ).toMatchObject({ code: 'noRoomForList', room: 87 });
});

test('a workbook gives each sheet, with its dates and a thousand styled rows', async () => {
  const bytes = workbook({
    Notes: [['Season 2026/27']],
    Squad: [
      ['Dorsal', 'Nombre', 'Fecha de\nnacimiento'],
      [13, 'Moreno, Álex', new Date('2011-04-05')],
      ...range(1000).map(() => range(26).map(() => null)),
    ],
  });
  expect(isWorkbook(bytes)).toBe(true);
  const [notes, squad] = (await readWorkbook(bytes)).value;
  expect(notes).toEqual({ name: 'Notes', text: 'Season 2026/27' });
  expect(countFacts(notes.text, KICK_OFF)).toBe(0);
  expect(countFacts(squad.text, KICK_OFF)).toBe(3);
  expect(players(squad.text)).toEqual(['13 Álex Moreno 2011-04-05']);
  expect((await readWorkbook(bytes.slice(0, 900))).reason.code).toBe(
    'otherSpreadsheet',
  );
});

test('a mutated list never throws, and gives only players that can be stored', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...'\n\t,;:"()#|-./ 0',
      '99',
      '__proto__',
      'constructor',
      '\ud83e',
      'x'.repeat(90),
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const mutation = fc.tuple(fc.nat(), fc.nat(6), piece);
  fc.assert(
    fc.property(
      fc.constantFrom(...SHAPES),
      fc.array(mutation, { minLength: 1, maxLength: 8 }),
      ([, text], mutations) => {
        const letters = text.split('');
        mutations.forEach(([at, cut, added]) =>
          letters.splice(at % text.length, cut, added),
        );
        for (const { player } of preview(letters.join(''))) {
          expect(v.safeParse(playerSchema, player).issues).toBeUndefined();
        }
      },
    ),
    { seed: 11, numRuns: 1500 },
  );
});

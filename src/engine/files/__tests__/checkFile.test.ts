import cloneDeep from 'lodash/cloneDeep';
import range from 'lodash/range';
import { buildClub } from '../../../../test/club';
import { atHalfTime } from '../../../../test/finishedMatches';
import { backupWith } from '../../../../test/storeData';
import { fileFaultNotice } from '../../../presenters/files/problems';
import { digestOf } from '../../history/digest';
import { checkFile, parseJson } from '../checkFile';
import { teamFileOf } from '../fileContents';

const club = buildClub();
let backup, clean;
beforeAll(async () => {
  backup = await backupWith(club);
  clean = readText(JSON.stringify(backup));
});

/** The file's contents, or its first fault as one line. */
function readText(text) {
  try {
    const reading = checkFile(parseJson(text));
    for (;;) {
      const { done, value } = reading.next();
      if (done && value.skipped.length > 0) {
        throw value.skipped[0];
      } else if (done) {
        return value;
      }
    }
  } catch ({ fault }) {
    const { title, message } = fileFaultNotice(fault);
    return `${title}: ${message}`;
  }
}

function readChanged(change, original = backup) {
  const file = cloneDeep(original);
  change(file);
  return readText(JSON.stringify(file));
}

const set = (list, index, fields) => file =>
  Object.assign(file[list].at(index), fields);
const setFirst = (type, fields) => file =>
  Object.assign(
    file.events.find(event => event.type === type),
    typeof fields === 'function' ? fields(file) : fields,
  );
const shirt = (file, number) =>
  file.matchPlayers.find(player => player.number === number);
const setShirt = (number, fields) => file =>
  Object.assign(shirt(file, number), fields);
const drop =
  (list, ...fields) =>
  file =>
    file[list].forEach(row => fields.forEach(field => delete row[field]));
const everyObject = change => file =>
  JSON.stringify(file, (_key, value) =>
    value?.constructor === Object ? change(value) : value,
  );

describe('what reads like a clean file', () => {
  const blank = {
    venue: null,
    foot: '',
    groupId: ' ',
    birthDate: null,
    slot: '',
  };

  test.each([
    ['a byte-order mark', file => `\uFEFF${JSON.stringify(file)}`],
    [
      'CRLF and tabs',
      file => `${JSON.stringify(file, null, '\t')}\n`.replaceAll('\n', '\r\n'),
    ],
    [
      'another key order',
      everyObject(row => Object.fromEntries(Object.entries(row).reverse())),
    ],
    [
      'unknown fields',
      everyObject(row => ({ ...row, sponsor: ['Acme'], journal: 7 })),
    ],
    [
      'null and blank optional fields',
      everyObject(row => ({ ...blank, ...row })),
    ],
    [
      'accents as separate marks',
      file => JSON.stringify(file).normalize('NFD'),
    ],
    [
      'shirt numbers as text',
      file => JSON.stringify(file).replace(/"number":(\d+)/g, '"number":"$1"'),
    ],
  ])('%s', (_name, write) => {
    expect(readText(write(backup))).toEqual(clean);
  });

  test.each([
    [
      'a time without seconds',
      set('matches', 0, { dateTime: '2027-01-09 19:30+0100' }),
    ],
    [
      'a birth date at midnight',
      set('players', 0, { birthDate: '2001-05-03T00:00:00.000Z' }),
    ],
    [
      'a name pasted with a line break',
      set('teams', 0, { name: '\xa0Atlético\r\nNorte\0' }),
    ],
    ['a colour without its #', set('teams', 0, { colour: 'c7362b' })],
    [
      'a score that the events do not give',
      set('matches', 0, { scoreFor: 99, scoreAgainst: null }),
    ],
    ['slots that the events do not give', drop('courtSlots', 'matchPlayerId')],
    ['no slots', file => delete file.courtSlots],
    ['no snapshots of players who exist', drop('matchPlayers', 'nameSnapshot')],
    ['no roles or guest flags', drop('matchPlayers', 'role', 'isGuest')],
    ['no availability', drop('players', 'availability')],
    ['an earlier captain', set('players', 0, { captain: true })],
    [
      'one of ours named on an opponent’s goal',
      setFirst('oppGoal', file => ({ playerId: shirt(file, 1).id })),
    ],
    [
      'a second yellow’s red marked as a foul',
      setFirst('red', { countsAsFoul: true }),
    ],
    [
      'a match left live after its last period',
      set('matches', 0, { status: 'live' }),
    ],
  ])('%s', (_name, change) => {
    expect(readChanged(change)).toEqual(clean);
  });

  test.each(['Динамо', 'الهلال', '名古屋オーシャンズ', '🦁 <b>"&'])(
    'the name %s',
    name => {
      expect(readChanged(set('teams', 0, { name })).teams[0].team.name).toBe(
        name,
      );
    },
  );

  test.each([
    ['navy', '#000080'],
    ['claret and blue', undefined],
    ['#12345', undefined],
    ['constructor', undefined],
    ['red;background:url(x)', undefined],
  ])('the colour %s is %s', (colour, hex) => {
    expect(readChanged(set('teams', 0, { colour })).teams[0].team.colour).toBe(
      hex,
    );
  });

  test('a time with no offset keeps its day and hour', () => {
    const { matches } = readChanged(
      set('matches', 0, { dateTime: '2027-01-09T23:30' }),
    );
    expect(matches[0].match.dateTime).toMatch(/^2027-01-09T23:30:00(Z|[+-])/);
  });

  test('a team file whose people do not name their team', () => {
    const change = file => drop('players', 'teamId')(file.teams[0]);
    const { teams } = readChanged(change, teamFileOf(club.teams[0], 0));
    expect(teams).toEqual([club.teams[0]]);
  });

  test.each([
    ['starters with no slot', drop('matchPlayers', 'startSlot')],
    [
      'a second yellow with no red',
      file => (file.events = file.events.filter(({ type }) => type !== 'red')),
    ],
  ])('%s give the same figures', (_name, change) => {
    const figures = ({ matches }) =>
      digestOf(matches[0]).squad.map(line => ({
        ...line,
        startSlot: Boolean(line.startSlot),
      }));
    expect(figures(readChanged(change))).toEqual(figures(clean));
  });

  test('a clock left running is paused at the time of the export', () => {
    const clockStartedAt = new Date(Date.parse(backup.exportedAt) - 30_000);
    const { matches } = readChanged(
      set('matches', 1, { clockRunning: true, clockStartedAt }),
    );
    expect(matches[1].match).toEqual({
      ...clean.matches[1].match,
      clockMs: 300_000,
    });
  });

  test('a match at the interval, with changes planned and a card shown', async () => {
    const match = atHalfTime().lineUp([13, 2, 5, 8, 10]).event('red', 5);
    const { matches } = readText(JSON.stringify(await backupWith(match.data)));
    expect(matches).toEqual([{ ...match.record, journal: [] }]);
  });
});

describe('what is refused', () => {
  test.each([
    '',
    'name,number\nLeo,20',
    '{"format":"futsal-team","version":1,"teams":[{"id"',
    'null',
    '[]',
    '{"format":"futsal-league","version":1}',
    '{"format":"futsal-team","teams":[]}',
  ])('%j is not a team file', text => {
    expect(readText(text)).toMatch(/^This file is not a team file:/);
  });

  test('a newer version, whatever its rows look like', () => {
    const newer = /^This file is from a newer version/;
    expect(readText('{"format":"futsal-team","version":2}')).toMatch(newer);
    expect(readChanged(file => (file.settings.schemaVersion += 1))).toMatch(
      newer,
    );
  });

  test.each([
    [
      'Row 2 of players (Hugo Peña), number: enter a whole number from 1 to 99.',
      set('players', 1, { number: 100 }),
    ],
    [
      'Row 2 of players (Hugo Peña), number: row 1 has the same one.',
      set('players', 1, { number: 1 }),
    ],
    [
      'Row 3 of players, name: it is missing.',
      set('players', 2, { name: ' ' }),
    ],
    [
      'birthDate: enter a date that exists.',
      set('players', 0, { birthDate: '2001-02-30' }),
    ],
    [
      'birthDate: write the date as YYYY-MM-DD.',
      set('players', 0, { birthDate: '03/05/2001' }),
    ],
    [
      'kind: expected "own" or "opponent", found "ours".',
      set('teams', 0, { kind: 'ours' }),
    ],
    [
      'Row 1 of staff (Marta Ríos), id: that word cannot be an id.',
      set('staff', 0, { id: '__proto__' }),
    ],
    [
      'Row 1 of matches, dateTime: enter a date that exists.',
      set('matches', 0, { dateTime: '2027-02-30T19:30' }),
    ],
    [
      'Row 1 of matches, settingsSnapshot.periods: enter a whole',
      file => (file.matches[0].settingsSnapshot.periods = 9),
    ],
    [
      'Row 1 of matches, currentPeriod: it must be from 1 to 2.',
      set('matches', 0, { currentPeriod: 3 }),
    ],
    [
      'Row 4 of matches, id: row 1 has the same one.',
      file => file.matches.push(file.matches[0]),
    ],
    [
      'Row 2 of events, id: row 1 has the same one.',
      file => (file.events[1].id = file.events[0].id),
    ],
    ['Row 2 of events has no fields.', file => (file.events[1] = null)],
    [
      'clockMs: expected a number, found the text "4:10".',
      set('events', 1, { clockMs: '4:10' }),
    ],
    ['Its list of events is missing.', file => delete file.events],
    [
      'In settings, periodMin: enter a whole number from 1 to 60.',
      file => (file.settings.periodMin = 0),
    ],
  ])('a bad row: %s', (message, change) => {
    expect(readChanged(change)).toContain(message);
  });

  test.each([
    [
      'Row 1 of players (Álex Moreno), teamId: the file has no such team.',
      set('players', 0, { teamId: 'gone' }),
    ],
    [
      'Row 1 of matches, opponentId: the file has no such team.',
      set('matches', 0, { opponentId: 'gone' }),
    ],
    [
      'Row 1 of events, matchId: the file has no such match.',
      set('events', 0, { matchId: 'gone' }),
    ],
    [
      'Row 3 of events, secondPlayerId: the match has no such player.',
      setFirst('goal', { secondPlayerId: 'gone' }),
    ],
    [
      'Row 3 of events, playerId: the match has no such player.',
      setFirst('goal', { playerId: club.live.id(9) }),
    ],
    [
      'playerId: the team has no such player.',
      setShirt(1, { playerId: 'gone', nameSnapshot: null }),
    ],
  ])('a dangling id: %s', (message, change) => {
    expect(readChanged(change)).toContain(message);
  });

  test.each([
    [
      'teamId: Unión Sur is not an own team.',
      set('matches', 0, { teamId: club.teams[1].team.id }),
    ],
    [
      'opponentId: Atlético Norte is not an opponent.',
      set('matches', 0, { opponentId: club.teams[0].team.id }),
    ],
    [
      '(Marcos Vidal), startSlot: row 1 has the same one.',
      setShirt(4, { startSlot: 'GK' }),
    ],
    [
      '(Hugo Peña), role: the match already has five starters.',
      setShirt(2, { role: 'starter' }),
    ],
    [
      'startSlot: a player on the bench has no slot.',
      setShirt(1, { role: 'bench' }),
    ],
    ['(Leo), number: row 7 has the same one.', setShirt(20, { number: 7 })],
    [
      'playerId: row 1 has the same one.',
      setShirt(2, { playerId: club.teams[0].players[0].id }),
    ],
    [
      'playerId: a guest cannot also be a squad player.',
      setShirt(2, { isGuest: true }),
    ],
    ['guestName: a guest needs a name.', setShirt(20, { guestName: '' })],
    [
      'playerId: Raúl is not on court at that time.',
      setFirst('sub', file => ({ playerId: shirt(file, 13).id })),
    ],
    [
      'secondPlayerId: Álex is already on court.',
      setFirst('sub', file => ({ secondPlayerId: shirt(file, 1).id })),
    ],
    ['Iker has already been sent off.', setFirst('yellow', { type: 'red' })],
    ['playerId: it is missing.', setFirst('yellow', { playerId: null })],
    [
      'secondPlayerId: it names the same player twice.',
      setFirst('goal', file => ({ secondPlayerId: shirt(file, 9).id })),
    ],
    ['period: period 3 was not played.', setFirst('goal', { period: 3 })],
    [
      'period: period 2 was not played.',
      set('events', -1, { period: 2, clockMs: 0 }),
    ],
    [
      'period: period 1 was not played.',
      set('matches', 1, { status: 'setup' }),
    ],
    [
      'clockMs: period 1 ends at 20:00.',
      setFirst('goal', { clockMs: 1_200_001 }),
    ],
    ['clockMs: a period starts at 0.', setFirst('periodStart', { clockMs: 5 })],
    [
      'period: row 1 has the same one.',
      setFirst('oppGoal', { type: 'periodStart' }),
    ],
  ])('a match that cannot have happened: %s', (message, change) => {
    expect(readChanged(change)).toContain(message);
  });

  const fill = (list, row) => (file, count) =>
    file[list].push(
      ...range(count).map(id => ({ ...row(file), id: `x${id}` })),
    );
  const morePlayers = fill('players', file => ({
    name: 'A',
    teamId: file.teams[1].id,
  }));
  const moreEvents = fill('events', file => file.events[1]);

  test.each([
    [99, 'A squad holds at most 99 players.', morePlayers],
    [
      2000,
      'a match holds at most 2,000 events.',
      (file, count) => moreEvents(file, count - club.matches[0].events.length),
    ],
    [
      80,
      'name: use at most 80 characters.',
      (file, count) => (file.teams[0].name = '🦁'.repeat(count)),
    ],
    [
      2000,
      'notes: use at most 2000 characters.',
      (file, count) => (file.players[0].notes = 'ñ'.repeat(count)),
    ],
  ])('the limit of %i: %s', (limit, message, change) => {
    expect(readChanged(file => change(file, limit)).matches).toHaveLength(3);
    expect(readChanged(file => change(file, limit + 1))).toContain(message);
  });

  test('a team too large for a phone to read back', () => {
    const change = file => fill('staff', () => file.staff[0])(file, 10_000);
    expect(readChanged(change)).toContain('over 900 KB');
  });
});

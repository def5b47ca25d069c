import cloneDeep from 'lodash/cloneDeep';
import { draftMatch, liveMatch, newId } from '../../../test/builders';
import { buildClub } from '../../../test/club';
import version1 from '../../../test/fixtures/version1/backup.json';
import { MemoryDevice, memoryRepository } from '../../../test/memoryRepository';
import {
  backupWith,
  dataOn,
  deletedOn,
  deviceWith,
  importInto,
} from '../../../test/storeData';
import { copiesOf } from '../../engine/files/copies';
import { newerSide } from '../../engine/files/differences';
import { teamFileOf } from '../../engine/files/fileContents';
import { kickOff } from '../../engine/match/commands/setup';
import { differenceRows } from '../../presenters/files/differences';
import { skippedLine } from '../../presenters/files/problems';

const club = buildClub();
const [own, opponent] = club.teams;
const [result, live] = club.matches;

function changed(original, change) {
  const copy = cloneDeep(original);
  change(copy);
  return copy;
}

const backupFrom = async device => backupWith(await dataOn(device));
const teamNames = async device =>
  (await dataOn(device)).teams.map(({ team }) => team.name);

describe('a version 1 backup with a fault', () => {
  const lastMatchId = version1.matches.at(-1).id;
  const namingEvent = file =>
    file.events.findLast(
      event => event.playerId && event.matchId === lastMatchId,
    );

  test.each([
    [
      'an event',
      file => (namingEvent(file).playerId += 'x'),
      1,
      /the match has no such player/,
    ],
    [
      'a player',
      file => (file.players[1].number = file.players[0].number),
      0,
      /number: row 1 has the same/,
    ],
    [
      'the settings',
      file => (file.settings.periods = 6),
      0,
      /In settings, periods/,
    ],
    [
      'a row of nothing',
      file => file.staff.push({ teamId: 'gone' }),
      0,
      /the file has no such team/,
    ],
  ])(
    'in %s names it first, and restores the rest',
    async (_name, change, lost, reason) => {
      const device = new MemoryDevice();
      const { preview } = await importInto(
        device,
        changed(version1, change),
        'replace',
      );
      expect(preview.contents.skipped.map(skippedLine)).toMatchObject([
        { detail: expect.stringMatching(reason) },
      ]);
      expect(await teamNames(device)).toEqual(
        version1.teams.map(({ name }) => name),
      );
      expect((await dataOn(device)).matches).toHaveLength(
        version1.matches.length - lost,
      );
    },
  );
});

describe('Keep mine', () => {
  test('adds only what is missing, leaves the settings, and takes nobody’s number or armband', async () => {
    const newcomer = { ...own.players[3], id: newId(), name: 'Teo Blanco' };
    const file = await backupWith({
      ...club,
      teams: [
        changed(own, ({ team, players }) => {
          team.name = 'Renamed';
          players[3] = newcomer;
        }),
        opponent,
      ],
    });
    file.matches[0].venue = 'Elsewhere';
    const device = await deviceWith({
      settings: { periodMin: 15 },
      teams: [{ ...own, staff: [] }, opponent],
      matches: [result],
    });
    await importInto(device, file, 'keepMine');

    expect(await dataOn(device)).toEqual({
      teams: [
        {
          ...own,
          players: [
            ...own.players,
            { ...newcomer, number: undefined, captain: false },
          ],
        },
        opponent,
      ],
      matches: club.matches.map(record => ({ ...record, journal: [] })),
    });
    expect((await memoryRepository(device).open()).periodMin).toBe(15);
    expect(await deletedOn(device)).toEqual([]);
  });
});

test.each(['keepMine', 'replace', 'keepBoth'])(
  'with %s a played match takes the place of its draft, and never the other way round',
  async choice => {
    const match = draftMatch();
    const drafted = match.data;
    const played = match
      .run(kickOff(match.team.players, match.rules))
      .goal(9)
      .finish().data;
    for (const [here, there] of [
      [drafted, played],
      [played, drafted],
    ]) {
      const device = await deviceWith(here);
      await importInto(device, await backupWith(there), choice);
      expect(await dataOn(device)).toEqual(
        await dataOn(await deviceWith(played)),
      );
    }
  },
);

describe.each([
  ['keepMine', []],
  ['keepBoth', ['Atlético Norte (2)']],
])('two devices that swap backups with %s', (choice, copies) => {
  test.each([
    [
      'in turn',
      async (one, other) => {
        await importInto(one, await backupFrom(other), choice);
        await importInto(other, await backupFrom(one), choice);
      },
    ],
    [
      'at once',
      async (one, other) => {
        const first = await backupFrom(one);
        await importInto(one, await backupFrom(other), choice);
        await importInto(other, first, choice);
      },
    ],
  ])('%s settle after the first swap', async (_how, swap) => {
    const deviceOf = coach =>
      deviceWith({
        teams: [
          changed(own, ({ team, players }) => {
            team.notes = coach;
            players.push({
              ...players[0],
              id: newId(),
              name: coach,
              number: 50,
            });
          }),
          opponent,
        ],
        matches: [
          changed(result, ({ match }) => (match.venue = coach)),
          liveMatch(club.live).finish().record,
        ],
      });
    const devices = [await deviceOf('Ana'), await deviceOf('Luis')];
    await swap(...devices);
    const once = devices.map(({ values }) => new Map(values));
    await swap(...devices);
    expect(devices.map(({ values }) => values)).toEqual(once);
    for (const device of devices) {
      expect((await teamNames(device)).slice(2)).toEqual(copies);
      expect((await dataOn(device)).matches).toHaveLength(3 + copies.length);
    }
  });
});

describe('Replace', () => {
  const renamed = changed(
    own,
    ({ players }) => (players[8].name = 'Daniel Castro'),
  );
  const dani = renamed.players[8];
  const withoutDani = changed(own, ({ players }) =>
    Object.assign(players[8], { id: newId(), name: 'Teo' }),
  );

  test('keeps a player who is in a live match, and says so first', async () => {
    const device = await deviceWith({
      teams: [renamed, opponent],
      matches: [live],
    });
    const { preview } = await importInto(
      device,
      teamFileOf(withoutDani, 0),
      'replace',
    );
    expect(preview.staying).toEqual([dani]);
    expect((await dataOn(device)).teams[0].players).toEqual([
      ...withoutDani.players,
      { ...dani, number: undefined },
    ]);
  });

  test('leaves a player who goes in past matches under today’s name', async () => {
    const device = await deviceWith({
      teams: [renamed, opponent],
      matches: [result],
    });
    await importInto(device, teamFileOf(withoutDani, 0), 'replace');
    const { teams, matches } = await dataOn(device);
    expect(teams[0]).toEqual(withoutDani);
    expect(
      matches[0].players.find(({ playerId }) => playerId === dani.id)
        .nameSnapshot,
    ).toBe('Daniel Castro');
    expect(await deletedOn(device)).toEqual([renamed]);
  });

  test('with a file of an archived team leaves it active', async () => {
    const archived = changed(own, ({ team }) =>
      Object.assign(team, { archived: true, notes: 'New' }),
    );
    for (const file of [
      teamFileOf(archived, 0),
      await backupWith({ teams: [archived] }),
    ]) {
      const device = await deviceWith({ teams: [own] });
      await importInto(device, file, 'replace');
      expect((await dataOn(device)).teams[0].team).toMatchObject({
        archived: false,
        notes: 'New',
      });
    }
  });
});

test('the newer side is given only where it is known', () => {
  const later = changed(
    own,
    ({ team }) => (team.updatedAt = '2027-02-01T10:00:00Z'),
  );
  const match = liveMatch(club.live).goal(9);
  const early = match.record;
  const finished = match.finish().record;
  const corrected = changed(finished, ({ events }) => events.splice(1, 1));
  expect([
    newerSide({ ours: own, theirs: later }),
    newerSide({ ours: finished, theirs: early }),
    newerSide({ ours: early, theirs: finished }),
    newerSide({ ours: corrected, theirs: finished }, Date.parse('2027-01-01')),
  ]).toEqual(['theirs', 'ours', 'theirs', undefined]);
});

test('a field that no code knows of is named in a comparison, and follows a copy', () => {
  const theirs = changed(
    live,
    ({ players, events }) => (events[1].fouledPlayerId = players[0].id),
  );
  expect(differenceRows({ ours: live, theirs }, new Map(), [])).toEqual([
    { title: '4′ Goal', detail: 'Fouled player id', theirs: 'Álex Moreno' },
  ]);
  const empty = { teams: new Map(), matches: new Map() };
  const [copy] = copiesOf([own], [theirs], empty, false).matches;
  expect(copy.players[0].id).not.toBe(live.players[0].id);
  expect(copy.events[1].fouledPlayerId).toBe(copy.players[0].id);
});

import { buildTeam, liveMatch } from '../../../test/builders';
import { buildClub } from '../../../test/club';
import { MemoryDevice, memoryRepository } from '../../../test/memoryRepository';
import {
  backupWith,
  dataOn,
  deviceWith,
  importInto,
} from '../../../test/storeData';
import { digestOf } from '../../engine/history/digest';
import { differencesIn } from '../../engine/files/differences';
import { teamFileOf } from '../../engine/files/fileContents';

const onlyOnDevice = ({ clashes }) =>
  clashes
    .flatMap(differencesIn)
    .flatMap(({ field, ours }) => (!field && ours) || []);
const idsIn = rows => JSON.stringify(rows).match(/[\da-f-]{36}/g);
const namesOf = ({ teams }) => teams.map(({ team }) => team.name);

describe('a team file for a team that is already here', () => {
  const club = buildClub();
  const [own, opponent] = club.teams;
  const smaller = { ...own, players: own.players.slice(2) };

  test('Replace knows who would go, updates the team and keeps its matches', async () => {
    const device = await deviceWith({ ...club, matches: [club.matches[0]] });
    const { matches } = await dataOn(device);
    const file = teamFileOf(smaller, 0);
    const { preview } = await importInto(device, file, 'replace');
    expect(onlyOnDevice(preview.teams)).toEqual(own.players.slice(0, 2));
    expect(await dataOn(device)).toEqual({
      teams: [smaller, opponent],
      matches,
    });
  });

  test('Keep both gives new ids and a numbered name, each time', async () => {
    const device = await deviceWith({ teams: [own] });
    await importInto(device, teamFileOf(own, 0), 'keepBoth');
    await importInto(device, teamFileOf(own, 0), 'keepBoth');
    const { teams } = await dataOn(device);
    expect(teams[0]).toEqual(own);
    expect(namesOf({ teams }).slice(1)).toEqual([
      'Atlético Norte (2)',
      'Atlético Norte (3)',
    ]);
    const rows = teams.flatMap(each => [
      each.team,
      ...each.staff,
      ...each.players,
    ]);
    expect(new Set(rows.map(({ id }) => id)).size).toBe(3 * 14);
    for (const { team, staff, players } of teams) {
      const owners = [...staff, ...players].map(({ teamId }) => teamId);
      expect(new Set(owners)).toEqual(new Set([team.id]));
    }
  });

  test('the copy of the longest name keeps to the limit', async () => {
    const team = buildTeam({ name: '🦁'.repeat(80) });
    const device = await deviceWith({ teams: [team] });
    await importInto(device, teamFileOf(team, 0), 'keepBoth');
    expect(namesOf(await dataOn(device))[1]).toBe(`${'🦁'.repeat(76)} (2)`);
  });

  test('no answer changes nothing', async () => {
    const device = await deviceWith(club);
    device.beforeWrite = jest.fn();
    const { outcome } = await importInto(device, teamFileOf(smaller, 0));
    expect(outcome).toBe('cancelled');
    expect(device.beforeWrite).not.toHaveBeenCalled();
  });

  test('it cannot turn an own team into an opponent', async () => {
    const turned = { ...own, team: { ...own.team, kind: 'opponent' } };
    await expect(
      importInto(await deviceWith(club), teamFileOf(turned, 0), 'replace'),
    ).rejects.toMatchObject({
      fault: { code: 'kindDiffers', name: 'Atlético Norte' },
    });
  });
});

describe('restoring an older backup', () => {
  let club, file, device, before;

  // Since the backup, the result has been deleted, the live match has two more events, and a match is new.
  beforeEach(async () => {
    club = buildClub();
    file = await backupWith(club);
    const newer = liveMatch(club.live).finish().record;
    device = await deviceWith({
      settings: { openMatchId: 'open', lastExportAt: '2027-01-01T10:00:00Z' },
      teams: club.teams,
      matches: [
        club.live.goal(20).event('oppFoul').record,
        club.matches[2],
        newer,
      ],
    });
    before = await dataOn(device);
  });

  test('Replace knows which matches lose events, adds what is missing and deletes nothing', async () => {
    const { preview, teams, matches } = await importInto(
      device,
      file,
      'replace',
    );
    expect(onlyOnDevice(preview.matches)).toEqual(
      club.live.record.events.slice(-2),
    );
    expect([teams.length, matches.length]).toEqual([0, 2]);
    const [result, live] = club.matches.map(each => ({ ...each, journal: [] }));
    expect((await dataOn(device)).matches).toEqual([
      live,
      ...before.matches.slice(1),
      result,
    ]);
  });

  test('the settings are restored, except those that belong to the device', async () => {
    Object.assign(file.settings, { openMatchId: 'other', lastExportAt: 'x' });
    await importInto(device, file, 'replace');
    expect(await memoryRepository(device).open()).toMatchObject({
      ...club.settings,
      openMatchId: 'open',
      lastExportAt: '2027-01-01T10:00:00Z',
    });
  });

  test('Keep both gives the copied match to a copy of its team, with the same figures', async () => {
    await importInto(device, file, 'keepBoth');
    const after = await dataOn(device);
    expect(after.matches.slice(0, 3)).toEqual(before.matches);
    expect(namesOf(after).slice(2)).toEqual(['Atlético Norte (2)']);
    const [team, copy] = [after.teams[2], after.matches[4]];
    expect(copy.match.teamId).toBe(team.team.id);
    expect(idsIn(copy).filter(id => idsIn(before).includes(id))).toEqual([
      copy.match.opponentId,
      copy.players.find(({ isGuest }) => isGuest).guestIdentity,
    ]);
    expect(digestOf(copy).squad).toEqual(
      digestOf(club.matches[1]).squad.map(line => ({
        ...line,
        playerId: team.players.find(({ name }) => name === line.name).id,
      })),
    );
  });

  test('Keep both a second time makes no further copy, and the store still exports', async () => {
    file.teams[1].notes = 'They press high';
    await importInto(device, file, 'keepBoth');
    const once = await dataOn(device);
    expect(once.matches[4].match.opponentId).toBe(once.teams[2].team.id);
    await importInto(device, file, 'keepBoth');
    expect(await dataOn(device)).toEqual(once);
    const fresh = new MemoryDevice();
    await importInto(fresh, await backupWith(once), 'replace');
    expect((await dataOn(fresh)).teams).toEqual(once.teams);
  });

  test('a third version of a match goes to a third team, so that no team has it twice', async () => {
    await importInto(device, file, 'keepBoth');
    file.matches[1].venue = 'Elsewhere';
    const { teams, matches } = await importInto(device, file, 'keepBoth');
    expect(namesOf({ teams })).toEqual(['Atlético Norte (3)']);
    expect(matches).toMatchObject([{ match: { teamId: teams[0].team.id } }]);
  });

  test('it mends a damaged match, and leaves alone one whose read throws', async () => {
    const [live, draft] = before.matches.map(
      ({ match }) => `match:${match.id}`,
    );
    const unread = device.values.get(live);
    device.values.set(draft, '{');
    device.beforeRead = keys =>
      keys.includes(live) && Promise.reject(new Error());
    const imported = await importInto(device, file, 'replace');
    expect(imported).toMatchObject({ outcome: 'done', unreachable: 1 });
    expect(device.values.get(live)).toBe(unread);
    expect(device.values.get(`unreadable:1:${draft}`)).toBe('{');
    expect(await memoryRepository(device).load(draft)).toEqual(club.matches[2]);
  });
});

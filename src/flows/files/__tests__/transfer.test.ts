import { Platform } from 'react-native';
import { buildTeam } from '../../../../test/builders';
import { buildClub } from '../../../../test/club';
import { answering, saying } from '../../../../test/conversation';
import { memoryRepository } from '../../../../test/memoryRepository';
import { phone } from '../../../../test/phone';
import { backupWith, dataOn, deviceWith } from '../../../../test/storeData';
import { LIMITS } from '../../../domain/limits';
import { teamFileOf } from '../../../engine/files/fileContents';
import { loadStores } from '../../../store/startup';
import { exportAllData, exportTeam } from '../exportFiles';
import { importFile } from '../importFile';

const club = buildClub();
const [own] = club.teams;
const teamText = JSON.stringify(teamFileOf(own, 0));

async function start(data) {
  const device = await deviceWith(data);
  await loadStores(memoryRepository(device));
  return device;
}

function importing(picked, ...pressed) {
  phone.picked = picked && { name: 'Atlético Norte (1).json', ...picked };
  return answering(importFile, ...pressed);
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', system => {
  const share = system === 'android' ? ['Share'] : [];
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', system);
  });

  test('a team goes from one phone to another, and a second import asks what to do', async () => {
    await start(club);
    const [question] = await answering(
      () => exportTeam(own.team.id),
      'Share file',
      ...share,
    );
    expect(question).toMatch('holds birth dates and notes');
    const [{ text, ...shared }] = phone.shared;
    expect(shared).toEqual({
      name: 'atletico-norte.json',
      type: 'application/json',
    });
    expect(text).not.toContain('Leo');

    phone.files.clear();
    const device = await start();
    expect(await importing({ text })).toEqual(['Atlético Norte imported']);
    expect((await dataOn(device)).teams).toEqual([own]);
    expect(await importing({ text }, 'Keep both')).toEqual(
      saying('Already on this device', /Norte \(2\) imported/),
    );
    expect(phone.files.size).toBe(0);
  });

  test('a backup of several megabytes keeps every character', async () => {
    const players = Array(99).fill({ name: 'Ñ', notes: '界🦁'.repeat(1000) });
    const teams = [1, 2, 3, 4].map(() => buildTeam({ players }));
    await start({ teams });
    await answering(exportAllData, ...share);
    const device = await start();
    await importing({ text: `\uFEFF${phone.shared[0].text}` }, 'Restore');
    expect((await dataOn(device)).teams).toEqual(teams);
  });
});

describe('importing', () => {
  test.each([
    ['a cancelled picker', undefined, []],
    [
      'a failed copy',
      { text: teamText, copyError: 'offline' },
      ['This file could not be read'],
    ],
    [
      'text that is not JSON',
      { text: 'Dear coach' },
      ['^This file is not a team file:'],
    ],
    [
      'a file cut short',
      { text: teamText.slice(0, -40) },
      ['^This file is not a team file: It is incomplete'],
    ],
    [
      'another encoding',
      { text: Buffer.from(teamText, 'latin1') },
      ['not a team file.*UTF-8'],
    ],
    [
      'a file over 100 MB',
      { text: '', size: LIMITS.fileBytes + 1, copyError: 'not reached' },
      ['up to 100 MB'],
    ],
    [
      'a bad last row',
      { text: teamText.replace('"number":13', '"number":0') },
      [/Row 12 of players \(Raúl Gil\), number/],
    ],
  ])('%s writes nothing', async (_name, picked, messages) => {
    const device = await start();
    expect(await importing(picked)).toEqual(saying(...messages));
    expect([device.values.size, phone.files.size]).toEqual([0, 0]);
  });

  test('a large file is refused even when the picker cannot tell its size', async () => {
    jest.replaceProperty(LIMITS, 'fileBytes', 100);
    await start();
    expect(await importing({ text: teamText, size: null })).toEqual(
      saying('too large'),
    );
  });

  test('a restore that is declined, or that fails, does not claim success', async () => {
    const text = JSON.stringify(await backupWith(club));
    const device = await start();
    expect(await importing({ text })).toEqual(saying('Restore this backup'));
    expect(device.values.size).toBe(0);
    device.beforeWrite = () => Promise.reject(new Error('disk full'));
    expect(await importing({ text }, 'Restore', 'OK')).toEqual(
      saying('Restore this backup', 'stopped part-way'),
    );
    expect(await importing({ text: teamText }, 'Replace', 'OK')).toEqual(
      saying('Already on this device', 'not saved yet'),
    );
  });
});

describe('exporting', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('a team with no personal details is shared without a question, and one with them only if agreed', async () => {
    await start(club);
    await answering(() => exportTeam(own.team.id), 'Cancel');
    expect(await answering(() => exportTeam(club.teams[1].team.id))).toEqual([
      'Team exported',
    ]);
    expect(phone.shared).toMatchObject([{ name: 'union-sur.json' }]);
  });

  test('it names what it has to leave out, and the rest restores', async () => {
    const device = await start(club);
    const [result, live] = club.matches.map(({ match }) => `match:${match.id}`);
    const scorer = `"playerId":"${club.live.id(9)}`;
    device.values.set(result, '{');
    device.values.set(
      live,
      device.values.get(live).replace(scorer, `${scorer}x`),
    );
    expect(await answering(exportAllData, 'Export the rest')).toEqual(
      saying(
        /1 match could not be read.*would not restore:\n• Unión Sur · 9 Jan 2027/s,
        'Backup exported',
      ),
    );
    await start();
    expect(await importing(phone.shared[0], 'Restore')).toContain(
      'Backup restored: 2 teams and 1 match',
    );
  });

  test('a backup in several files counts only once all have gone', async () => {
    jest.replaceProperty(LIMITS, 'fileBytes', 100);
    await start(club);
    const share = jest.spyOn(phone.shared, 'push');
    share.mockImplementationOnce(() => (phone.shareSheet = 'cancels'));
    expect(await answering(exportAllData, 'Export 3 files')).toEqual(
      saying('takes 3 files', 'incomplete: 1 of 3'),
    );
    share.mockRestore();
    phone.shareSheet = 'shares';
    expect(await answering(exportAllData, 'Export 3 files')).toContain(
      'Backup exported',
    );
    expect(phone.shared.map(({ name }) => name)).toEqual(
      saying('-1-of-3.json', '-2-of-3.json', '-3-of-3.json'),
    );
  });
});

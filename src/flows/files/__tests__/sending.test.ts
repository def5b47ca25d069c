import { Platform } from 'react-native';
import { buildClub } from '../../../../test/club';
import { answering, saying } from '../../../../test/conversation';
import { memoryRepository } from '../../../../test/memoryRepository';
import { phone } from '../../../../test/phone';
import { deviceWith } from '../../../../test/storeData';
import { useSettings } from '../../../store/settings';
import { loadStores } from '../../../store/startup';
import { exportAllData, exportTeam } from '../exportFiles';

const club = buildClub();
const exportOpponent = () => exportTeam(club.teams[1].team.id);

const [WHERE, ARRIVED, DONE, FAILED] = [
  '^Export all data: Keep rombo-backup',
  '^Did the file get there',
  '^Backup exported$',
  '^Could not export',
];
const SAVE = 'Save to a folder';

beforeEach(async () => loadStores(memoryRepository(await deviceWith(club))));
afterEach(() => jest.restoreAllMocks());

// prettier-ignore
test.each([
  ['ios',     'shared',                  {},                              [],                       [DONE]],
  ['ios',     'cancelled',               { shareSheet: 'cancels' },       [],                       []],
  ['ios',     'backed out of',           { shareSheet: 'backsOut' },      [],                       []],
  ['ios',     'refused by the sheet',    { shareSheet: 'fails' },         [],                       [FAILED]],
  ['ios',     'too large for the disk',  { isDiskFull: true },            [],                       [FAILED]],
  ['android', 'thought better of',       {},                              [],                       [WHERE]],
  ['android', 'saved',                   {},                              [SAVE],                   [WHERE, DONE]],
  ['android', 'not given a folder',      { saveDialog: 'cancels' },       [SAVE],                   [WHERE]],
  ['android', 'refused by its folder',   { saveDialog: 'fails' },         [SAVE],                   [WHERE, FAILED]],
  ['android', 'saved empty',             { saveDialog: 'writesNothing' }, [SAVE],                   [WHERE, FAILED]],
  ['android', 'shared and vouched for',  {},                              ['Share', 'Yes, it did'], [WHERE, ARRIVED, DONE]],
  ['android', 'cancelled',               { shareSheet: 'cancels' },       ['Share'],                [WHERE]],
  ['android', 'backed out of',           { shareSheet: 'backsOut' },      ['Share', 'No'],          [WHERE, ARRIVED]],
])('on %s a backup that is %s counts only if it arrived', async (system, _how, state, buttons, messages) => {
  jest.replaceProperty(Platform, 'OS', system);
  Object.assign(phone, state);
  expect(await answering(exportAllData, ...buttons)).toEqual(saying(...messages));

  const isClaimed = messages.includes(DONE);
  const name = expect.stringMatching(/^rombo-backup-\d{4}-\d\d-\d\d\.json$/);
  expect([...phone.shared, ...phone.saved]).toMatchObject(
    isClaimed ? [{ name, type: 'application/json' }] : [],
  );
  expect(Boolean(useSettings.getState().lastExportAt)).toBe(isClaimed);
});

test('on Android a team file is called exported when saved, and not when passed to an app', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await answering(exportOpponent, 'Share')).toEqual(
    saying('^Export team'),
  );
  expect(await answering(exportOpponent, SAVE)).toEqual(
    saying('^Export team', '^Team exported$'),
  );
  expect([phone.shared, phone.saved]).toMatchObject([
    [{ name: 'union-sur.json' }],
    [{ name: 'union-sur.json' }],
  ]);
});
